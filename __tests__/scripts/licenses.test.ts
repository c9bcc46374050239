import path from 'node:path';

import { dependencies } from '../../package.json';
import { collectLicenses } from '../../scripts/licenses/collectLicenses';
import licenses from '../../src/screens/settings/licenses.json';

test('the license list equals the output of `npm run licenses`', () => {
  expect(licenses).toEqual(collectLicenses(path.resolve(__dirname, '../..')));
});

test('lists every direct production dependency at its version', () => {
  expect(licenses.packages.map(({ name, version }) => [name, version])).toEqual(
    expect.arrayContaining(Object.entries(dependencies)),
  );
});

test('has a license name or a license text for every package', () => {
  expect(
    licenses.packages.filter(
      ({ license, paragraphIndexes }) => !license && paragraphIndexes.length === 0,
    ),
  ).toEqual([]);
});
