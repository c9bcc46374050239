import { defineScreenshots } from '../support/screenshots';

async function openLog(app, scenario = 'agency') {
  await app.launch(scenario);
  await app.press('Activity', 'tab');
  await app.getControl('button', 'Export').waitFor();
}

async function openEntry(app, summary) {
  await openLog(app);
  await app.fill('Search activity', summary);
  await app.page
    .getByRole('button', { name: new RegExp(`^${summary}`) })
    .first()
    .click();
  await app.getText('Details').waitFor();
}

async function reviewUndo(app, summary) {
  await openEntry(app, summary);
  await app.press('Undo');
  await app.getText('Undo this change?').waitFor();
}

async function selectOption(app, fieldLabel, optionLabel) {
  await app.press(new RegExp(`^${fieldLabel}, `));
  await app.press(optionLabel, 'radio');
  await app.getControl('button', `${fieldLabel}, ${optionLabel}`).waitFor();
}

async function filterByConnection(app) {
  await openLog(app);
  await app.press('Filter');
  await selectOption(app, 'Connection', 'Production');
}

async function openExport(app, scenario?) {
  await openLog(app, scenario);
  await app.press('Export');
  await app.getText('Period').waitFor();
}

async function shareReport(app, scenario, outcome) {
  await openExport(app, scenario);
  await app.page.evaluate(value => window.preview.services.fileSharing.outcome.set(value), outcome);
  await app.press('Share CSV');
  await app.getText(/export didn’t count/).waitFor();
}

defineScreenshots('activity', {
  list: app => openLog(app),
  empty: app => openLog(app, 'default'),
  async 'no-match'(app) {
    await openLog(app);
    await app.fill('Search activity', 'intranet');
    await app.getText('Clear search').waitFor();
  },
  async unreadable(app) {
    await app.launch();
    await app.page.evaluate(() =>
      window.preview.services.keyValueStorage.entries.set('activity/0', '1'),
    );
    await app.page.reload();
    await app.press('Not now');
    await app.press('Activity', 'tab');
    await app.getText('Couldn’t read your activity').waitFor();
  },
  'filter-sheet': filterByConnection,
  async filtered(app) {
    await filterByConnection(app);
    await app.press(/^Show \d+ changes/);
    await app.getControl('button', 'Dismiss').waitFor({ state: 'detached' });
  },
  entry: app => openEntry(app, 'Set minimum TLS'),
  'entry-purge': app => openEntry(app, 'Purge 3 URLs'),
  'entry-failed': app => openEntry(app, 'Add CNAME'),
  'entry-unconfirmed': app => openEntry(app, 'Edit A record'),
  'entry-secret': app => openEntry(app, 'Replace secret'),
  'entry-undone': app => openEntry(app, 'Turn on development mode'),
  async 'entry-other-connection'(app) {
    await filterByConnection(app);
    await app.press(/^Show \d+ changes/);
    await app.press(/^Set /);
    await app.getText('Switch to Production').waitFor();
  },
  'undo-review': app => reviewUndo(app, 'Set minimum TLS'),
  async 'undo-conflict'(app) {
    await reviewUndo(app, 'Set SSL mode');
    await app.press('Undo change');
    await app.getText('This was changed somewhere else').waitFor();
    await app.press('Cancel');
    await app.getControl('button', 'Dismiss').waitFor({ state: 'detached' });
  },
  async export(app) {
    await openExport(app);
    await selectOption(app, 'Account', 'Example Retail');
  },
  async 'export-empty'(app) {
    await openExport(app, 'default');
  },
  'export-cancelled': app => shareReport(app, 'large', 'cancelled'),
  'export-failed': app => shareReport(app, 'agency', 'failed'),
});
