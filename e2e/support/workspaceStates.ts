import type { AppDriver } from './fixtures';

type Step = string | RegExp | ((app: AppDriver) => Promise<unknown>);

/** Returns a state that opens a product, presses or runs each step, and waits for `expectedText`. */
export function createProductState(title: string, steps: Step[], expectedText: string | RegExp) {
  return async (app: AppDriver) => {
    await app.launch();
    await app.openProduct(title);
    for (const step of steps) {
      await (typeof step === 'function' ? step(app) : app.press(step));
    }
    await app.getText(expectedText).waitFor();
  };
}
