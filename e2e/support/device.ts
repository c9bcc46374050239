import type { AppDriver } from './fixtures';

function setPromptResult({ page }: AppDriver, result: 'success' | 'cancelled' | 'failed') {
  return page.evaluate(value => window.preview.services.biometrics.promptResult.set(value), result);
}

export function resumeAfter({ page }: AppDriver, durationMs: number) {
  return page.evaluate(value => {
    const { appLifecycle, clock } = window.preview.services;
    appLifecycle.status.set('background');
    clock.advance(value);
    appLifecycle.status.set('active');
  }, durationMs);
}

export function openLink({ page }: AppDriver, url: string) {
  return page.evaluate(value => window.preview.services.links.deliverUrl(value), url);
}

export async function launchUnlocked(app: AppDriver) {
  await app.launch('appLock');
  await app.getControl('button', /^Available products, \d+/).waitFor();
}

export async function lockApp(app: AppDriver, promptResult: 'cancelled' | 'failed' = 'cancelled') {
  await setPromptResult(app, promptResult);
  await resumeAfter(app, 120_000);
  await app.getControl('button', 'Try again').waitFor();
}

export async function unlockApp(app: AppDriver) {
  await setPromptResult(app, 'success');
  await app.press('Try again');
}

export async function startDraft(app: AppDriver) {
  await openLink(app, 'app://workspace/ip-access-rules');
  await app.press('Add rule');
  await app.fill('IP address or range', '203.0.113.7');
}
