import { fireEvent, screen } from '@testing-library/react-native';

import { ZONE_IDS } from '../../dev/server/fixtureIds';
import { ipAccessRules } from '../../dev/server/routes/security/ipAccessRuleFixtures';
import { getWriteRequests, setUpFakeProvider } from '../support/fakeProvider';
import { fill, press, waitForSheetToClose } from '../support/interactions';
import { renderWorkspaceItem } from '../support/render';

const provider = setUpFakeProvider();

const getRule = () => ipAccessRules.get(provider.state, ZONE_IDS.exampleCom)[0];

async function openEditForm(options) {
  const session = await renderWorkspaceItem(provider, 'ip-access-rules', options);
  await press(/198\.51\.100\.23/);
  await press('Edit rule');
  return session;
}

async function reviewNoteEdit(options) {
  const session = await openEditForm(options);
  await fill('Note', 'Mine');
  await press('Review');
  await screen.findByText('Review 1 change');
  return session;
}

async function saveIntoConflict() {
  await reviewNoteEdit();
  getRule().notes = 'Theirs';
  await press('Save rule');
  await screen.findByText('This was changed somewhere else');
}

describe('Review', () => {
  test('shows before and after', async () => {
    await reviewNoteEdit();

    expect(screen.getByLabelText('Note: was Repeated login attempts, now Mine')).toBeOnTheScreen();
  });

  test('names the account when there are several', async () => {
    await reviewNoteEdit({ tokenName: 'agency', zoneId: ZONE_IDS.agencyExampleCom });

    expect(screen.getByText('example.com · Example Agency')).toBeOnTheScreen();
  });

  test('cannot save an unedited resource', async () => {
    await openEditForm();

    await press('Review');

    expect(await screen.findByRole('button', { name: 'Save rule' })).toBeDisabled();
  });

  test('sends once on a double tap', async () => {
    await reviewNoteEdit();
    const saveButton = screen.getByRole('button', { name: 'Save rule' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByText('Rule saved');
    expect(getWriteRequests(provider)).toHaveLength(1);
  });

  test('logs the change under its item', async () => {
    const { getActivityEntries } = await reviewNoteEdit();

    await press('Save rule');

    await screen.findByText('Rule saved');
    expect(getActivityEntries()).toMatchObject([
      {
        action: 'workspace_change',
        itemKey: 'ip-access-rules',
        summary: 'Edit access rule for 198.51.100.23',
        fieldChanges: [{ label: 'Note', before: 'Repeated login attempts', after: 'Mine' }],
      },
    ]);
  });
});

describe('a remote conflict', () => {
  test('shows both values', async () => {
    await saveIntoConflict();

    expect(screen.getAllByText(/^(Theirs|Mine)$/)).toHaveLength(2);
  });

  test('sends no write', async () => {
    await saveIntoConflict();

    expect(getWriteRequests(provider)).toEqual([]);
  });

  test('"Keep mine" saves the edit after another review', async () => {
    await saveIntoConflict();

    await press('Keep mine');
    await press('Save rule');

    await screen.findByText('Rule saved');
    expect(getRule().notes).toBe('Mine');
  });

  test('"Keep theirs" drops the edit', async () => {
    await saveIntoConflict();

    await press('Keep theirs');

    expect(screen.getByText('Nothing has changed')).toBeOnTheScreen();
  });
});

describe('leaving an edited form', () => {
  test('"Keep editing" keeps the input', async () => {
    await openEditForm();
    await fill('Note', 'Mine');

    await press('Cancel');
    await press('Keep editing');
    await waitForSheetToClose();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Mine');
  });

  test('"Discard" returns to the detail page', async () => {
    await openEditForm();
    await fill('Note', 'Mine');

    await press('Cancel');
    await press('Discard');

    expect(await screen.findByText('Block every request from 198.51.100.23.')).toBeOnTheScreen();
  });
});
