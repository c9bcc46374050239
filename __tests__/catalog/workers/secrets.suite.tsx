import { screen } from '@testing-library/react-native';

import { getWriteRequests } from '../../../dev/server/writeRequests';
import { locateNameError } from '../../../src/catalog/shared/forms/fieldErrors';
import {
  buildSecretDeletion,
  buildSecretWrite,
} from '../../../src/catalog/workers/secrets/changes';
import { executeChange } from '../../../src/store/changes/executeChange';
import { fill, press } from '../../support/interactions';
import { createSession } from '../../support/testStore';
import {
  confirmByTypingName,
  dispatchChange,
  openItemPage,
  pressEach,
  STUDIO_PATH,
} from './support';

const SECRETS_PATH = `${STUDIO_PATH}/workers/scripts/booking-api/secrets`;

export function describeWorkerSecrets(provider) {
  const openSecrets = (...names) =>
    openItemPage(provider, 'worker-secrets', /booking-api/, ...names);

  test('creates a pasted multi-line secret that is neither shown nor stored', async () => {
    const { services, store } = await openSecrets('Add secret');
    services.clipboard.setText('sample-line-1\nsample-line-2\n');

    await fill('Name', ' SIGNING_KEY ');
    await pressEach('Paste', 'Review');
    await screen.findByText(/27 characters/);
    expect(screen.queryByText(/sample-line/)).toBeNull();
    await press('Save secret');

    await screen.findByText('4 secrets');
    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'PUT',
        path: SECRETS_PATH,
        body: { name: 'SIGNING_KEY', text: 'sample-line-1\nsample-line-2', type: 'secret_text' },
      },
    ]);
    expect(JSON.stringify(store.getState())).not.toContain('sample-line');
  });

  test('replaces a value once the name is typed', async () => {
    await openSecrets('MAILER_API_KEY', 'Replace value');

    await fill('Value', 'rotated');
    await press('Review');
    await confirmByTypingName('MAILER_API_KEY', 'Save secret');

    await screen.findByText('Secret saved');
    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'PUT',
        path: SECRETS_PATH,
        body: { name: 'MAILER_API_KEY', text: 'rotated', type: 'secret_text' },
      },
    ]);
  });

  test('does not create a secret over an existing one', async () => {
    const session = await createSession(provider);

    const outcome = await dispatchChange(
      session,
      'workersScripts.edit',
      buildSecretWrite({ ...session.scope, workerName: 'booking-api' }, 'create', {
        name: 'MAILER_API_KEY',
        text: 'other',
      }),
    );

    expect(locateNameError(outcome.error)).toEqual({ fieldName: 'name' });
    expect(getWriteRequests(provider)).toEqual([]);
  });

  test('deletes a secret by name', async () => {
    const { store, scope } = await createSession(provider);

    await store.dispatch(
      executeChange(buildSecretDeletion(scope, 'booking-api', 'MAILER_API_KEY')),
    );

    expect(getWriteRequests(provider)).toEqual([
      { method: 'DELETE', path: `${SECRETS_PATH}/MAILER_API_KEY` },
    ]);
  });

  test('explains a refusal while the latest version is not the deployed one', async () => {
    const session = await createSession(provider);

    const outcome = await dispatchChange(
      session,
      'workersScripts.edit',
      buildSecretWrite({ ...session.scope, workerName: 'image-resizer' }, 'create', {
        name: 'KEY',
        text: 'value',
      }),
    );

    expect(outcome.error.message).toMatch(/Deploy the newest version/);
  });
}
