import { diffFieldValues, redactFieldChanges } from '../../src/core/change/fieldChanges';
import { matchesTypedName } from '../../src/core/change/matchesTypedName';
import { mergeEdits } from '../../src/core/change/mergeEdits';

describe('mergeEdits', () => {
  const base = { name: 'a', tags: ['x'] };

  test('keeps a remote change to a field that was not edited', () => {
    const merge = mergeEdits(base, { ...base, name: 'b' }, { ...base, tags: ['y'] });

    expect(merge).toMatchObject({
      hasConflict: false,
      preferringEdits: { name: 'b', tags: ['y'] },
    });
  });

  test('reports a field that both sides changed differently', () => {
    const merge = mergeEdits(base, { name: 'b', tags: [] }, { ...base, name: 'c' });

    expect(merge).toEqual({
      hasConflict: true,
      preferringEdits: { name: 'b', tags: [] },
      preferringRemote: { name: 'c', tags: [] },
    });
  });

  test('reports changes to different fields that are not independent', () => {
    const edited = { ...base, name: 'b' };
    const remote = { ...base, tags: ['y'] };

    expect(mergeEdits(base, edited, remote, [])).toEqual({
      hasConflict: true,
      preferringEdits: edited,
      preferringRemote: remote,
    });
  });

  test('accepts the same change on both sides', () => {
    expect(mergeEdits(base, { ...base, name: 'b' }, { ...base, name: 'b' }).hasConflict).toBe(
      false,
    );
  });
});

test('diffFieldValues lists only the fields that differ', () => {
  const before = [
    { label: 'Name', value: 'a' },
    { label: 'Note', value: 'old' },
  ];
  const after = [
    { label: 'Name', value: 'a' },
    { label: 'Note', value: '' },
    { label: 'TTL', value: 'Auto' },
  ];

  expect(diffFieldValues(before, after)).toEqual([
    { label: 'Note', before: 'old' },
    { label: 'TTL', after: 'Auto' },
  ]);
});

test('redactFieldChanges keeps only the label of a sensitive field', () => {
  expect(
    redactFieldChanges([{ label: 'Value', before: 'a', after: 'b', isSensitive: true }]),
  ).toEqual([{ label: 'Value', isSensitive: true }]);
});

test.each([
  [' Example.com ', 'example.com', true],
  ['xn--bcher-kva.example', 'bücher.example', true],
  ['Session Store', 'session store', true],
  ['example.co', 'example.com', false],
  ['', 'example.com', false],
])('matchesTypedName(%j, %j) is %s', (typedText, expectedName, isMatch) => {
  expect(matchesTypedName(typedText, expectedName)).toBe(isMatch);
});
