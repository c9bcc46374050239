import { screen } from '@testing-library/react-native';

import { submitForm } from '../../support/changeInteractions';
import { press, waitForSheetToClose } from '../../support/interactions';

/** Presses an action, then the dialog's button of the same `label`. */
export async function completeAction(label: string, successMessage: string) {
  await press(label);
  await screen.findByRole('button', { name: 'Cancel' });
  await press(label);
  await screen.findByText(successMessage);
}

export async function completeForm(label: string, successMessage: string) {
  await submitForm(label);
  await screen.findByText(successMessage);
}

/** Toggles one option of the multi-select field labelled `label`. */
export async function toggleOption(label: string, optionLabel: string) {
  await press(new RegExp(`^${label}, `));
  await press(optionLabel, 'checkbox');
  await press('Done');
  await waitForSheetToClose();
}
