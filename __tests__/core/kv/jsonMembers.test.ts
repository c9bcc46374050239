import fc from 'fast-check';

import { parseJsonMembers } from '../../../src/core/kv/jsonMembers';

test('keeps the digits of numbers and the order of members', () => {
  expect([...parseJsonMembers('{ "id": 12345678901234567890, "1": [ 1.50, {} ] }')]).toEqual([
    ['id', '12345678901234567890'],
    ['1', '[1.50,{}]'],
  ]);
});

test('removes optional escapes, which count towards the size limit of metadata', () => {
  expect(parseJsonMembers('{"tag":"\\u003cb\\u003e"}').get('tag')).toBe('"<b>"');
});

test.each(['', '[1]', '"{}"', '{"id":', '<html>'])('returns null for %j', jsonText => {
  expect(parseJsonMembers(jsonText)).toBeNull();
});

test('agrees with JSON.stringify for any indented object', () => {
  fc.assert(
    fc.property(fc.dictionary(fc.string(), fc.jsonValue()), object => {
      expect([...parseJsonMembers(JSON.stringify(object, null, 2))]).toEqual(
        Object.entries(object).map(([name, value]) => [name, JSON.stringify(value)]),
      );
    }),
    { seed: 1 },
  );
});
