import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

const POLLING = { interval: 10 };

/** Waits for an enabled control, and presses it. The last match is the topmost. */
export async function press(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false }, POLLING);
  await fireEventAsync.press(controls.at(-1));
}

/** Waits for the input labelled `label`, replaces its text and leaves it. */
export async function fill(label: string | RegExp, text: string) {
  const input = (await screen.findAllByLabelText(label, undefined, POLLING)).at(-1);
  await fireEventAsync.changeText(input, text);
  await fireEventAsync(input, 'blur');
}

/** Opens the select field labelled `label`, and picks one option. */
export async function select(label: string, optionLabel: string | RegExp) {
  await press(new RegExp(`^${label.replace(/[().?]/g, '\\$&')}, `));
  await press(optionLabel, 'radio');
  await waitForSheetToClose();
}

export function waitForSheetToClose() {
  return waitFor(() => {
    if (screen.queryByLabelText('Dismiss') !== null) {
      throw new Error('A sheet is still open');
    }
  }, POLLING);
}
