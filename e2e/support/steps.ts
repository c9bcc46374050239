import type { AppDriver } from './fixtures';

type Step = (app: AppDriver) => Promise<unknown>;

/** Joins steps into one. A string or a pattern presses the button of that name. */
export function chainSteps(...steps: (Step | string | RegExp)[]): Step {
  return async app => {
    for (const step of steps) {
      await (typeof step === 'function' ? step(app) : app.press(step));
    }
  };
}

export function launchProduct(title: string, scenario?: string): Step {
  return chainSteps(
    app => app.launch(scenario),
    app => app.openProduct(title),
  );
}

export function fillField(label: string, text: string): Step {
  return app => app.fill(label, text);
}

export function chooseOption(label: string, role: 'radio' | 'checkbox' = 'radio'): Step {
  return app => app.press(label, role);
}

export function waitForText(text: string | RegExp): Step {
  return app => app.getText(text).waitFor();
}

export function scrollToText(text: string): Step {
  return app => app.getText(text).scrollIntoViewIfNeeded();
}

/** Returns a state that opens a product, runs `steps` and waits for `expectedText`. */
export function createProductState(
  title: string,
  steps: (Step | string | RegExp)[],
  expectedText: string | RegExp,
): Step {
  return chainSteps(launchProduct(title), ...steps, waitForText(expectedText));
}
