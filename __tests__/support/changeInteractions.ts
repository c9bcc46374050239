import { screen } from '@testing-library/react-native';

import { fill, press } from './interactions';

export async function submitForm(submitLabel: string) {
  await press('Review');
  await screen.findByRole('heading', { name: /^Review/ });
  await press(submitLabel);
}

/** Presses `label` on the screen, and again in the dialog titled `expectedTitle`. */
export async function confirmAction(label: string, expectedTitle: string, typedName?: string) {
  await press(label);
  await screen.findByText(expectedTitle);
  if (typedName !== undefined) {
    await fill(`Type ${typedName} to confirm`, typedName);
  }
  await press(label);
}
