import { screen } from '@testing-library/react-native';

import { press } from './interactions';

/** Presses `label` on the screen, and again in the dialog titled `dialogTitle`. */
export async function confirmAction(label: string, dialogTitle: string) {
  await press(label);
  await screen.findByText(dialogTitle);
  await press(label);
}
