import { screen } from '@testing-library/react-native';

import { getWriteRequests } from '../../support/fakeProvider';
import { press } from '../../support/interactions';

export async function editRule(name: RegExp) {
  await press(name);
  await press('Edit rule');
}

export async function addRule(templateName: RegExp) {
  await press('Add rule');
  await press(templateName);
  await screen.findByText('Which requests?');
}

/** Saves from the last step, and returns the body of the only write. */
export async function saveRule(provider) {
  await press('Review');
  await press('Save rule');
  await screen.findByText('Rule saved');
  const writeRequests = getWriteRequests(provider);
  expect(writeRequests).toHaveLength(1);
  return writeRequests[0].body;
}
