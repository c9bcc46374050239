import { screen } from '@testing-library/react-native';

import { buildUndoChange } from '../../../src/screens/activity/undoChange';
import { executeChange } from '../../../src/store/changes/executeChange';
import { press } from '../../support/interactions';
import type { Session } from '../../support/testStore';

export async function saveSettings() {
  await press('Save settings');
  await screen.findByText('Settings saved');
}

export function undoLatestChange({ store, getActivityEntries }: Session) {
  const storedEntry = JSON.parse(JSON.stringify(getActivityEntries()[0]));
  return store.dispatch(executeChange(buildUndoChange(storedEntry)));
}

/** Sends the changes that the form of `group` would send for one edit, without rendering it. */
export function applySettingEdit(
  { store, scope }: Session,
  group,
  settingId: string,
  after: unknown,
) {
  const setting = group.sections
    .flatMap(section => section.settings)
    .find(({ id }) => id === settingId);
  const [change] = group.createChanges(scope, [{ setting, after }], values => values);
  return store.dispatch(executeChange({ ...change, scope, permission: group.editPermission }));
}
