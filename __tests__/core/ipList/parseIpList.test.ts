import fc from 'fast-check';

import { MAX_ENTRY_COUNT, parseIpList } from '../../../src/core/ipList/parseIpList';

const PROPERTY_OPTIONS = { seed: 9, numRuns: 100 };

test.each([
  '192.0.2.1\r\n192.0.2.2\r\n',
  '\uFEFF 192.0.2.1,\u00A0192.0.2.2\u200B',
  '192.0.2.1/32; 192.0.2.2;',
  '[\n  "192.0.2.1",\n  "192.0.2.2"\n]',
  '“192.0.2.1”\t`192.0.2.2`',
  '- 192.0.2.1\n2. 192.0.2.2',
])('reads %j as two addresses', inputText => {
  expect(parseIpList(inputText)).toEqual({
    entries: [{ ip: '192.0.2.1' }, { ip: '192.0.2.2' }],
    errors: [],
    warnings: [],
    isTooLarge: false,
  });
});

test.each([
  ['192.0.2.1,Main office', 'Main office'],
  ['"192.0.2.1","Office, ""east"" wing"', 'Office, "east" wing'],
  ['192.0.2.1 # was 192.0.2.9', 'was 192.0.2.9'],
  ['192.0.2.1 ; SBL1234', 'SBL1234'],
  ['192.0.2.1 - VPN', 'VPN'],
  ['192.0.2.1, Ticket #42', 'Ticket #42'],
])('reads the note of %j', (inputText, comment) => {
  expect(parseIpList(inputText)).toMatchObject({
    entries: [{ ip: '192.0.2.1', comment }],
    errors: [],
  });
});

test.each([
  ['192.0.2.256', 'invalidAddress'],
  ['192.0.2.1:8080', 'invalidAddress'],
  ['192.000.002.001', 'invalidAddress'],
  ['192.0.2.0 /24', 'invalidAddress'],
  ['192.0.2.1-192.0.2.9', 'invalidAddress'],
  ['example.com', 'invalidAddress'],
  ['192.0.2.1 - 192.0.2.9', 'addressInComment'],
  ['0.0.0.0/0', 'rangeTooWide'],
  ['2000::/3', 'rangeTooWide'],
])('reports %j on its line', (line, code) => {
  expect(parseIpList(`198.51.100.1\n\n${line}`).errors).toMatchObject([{ lineNumber: 3, code }]);
});

test('reports every line that it skips or rewrites', () => {
  const { entries, warnings } = parseIpList(
    'ip,description\n# Offices\n2001:DB8:0::1\n2001:db8::1\n192.0.2.7/24',
  );

  expect(entries).toEqual([{ ip: '2001:db8::1' }, { ip: '192.0.2.0/24' }]);
  expect(warnings.map(({ lineNumber, code }) => [lineNumber, code])).toEqual([
    [1, 'lineSkipped'],
    [2, 'lineSkipped'],
    [4, 'duplicate'],
    [5, 'hostBitsCleared'],
  ]);
});

test('flags a list above the limit without truncating it', () => {
  const lines = Array.from({ length: MAX_ENTRY_COUNT + 1 }, (_, index) => `2001:db8::${index}`);

  expect(parseIpList(lines.slice(1).join('\n')).isTooLarge).toBe(false);
  expect(parseIpList(lines.join('\n'))).toMatchObject({
    isTooLarge: true,
    entries: { length: lines.length },
  });
});

test('gives the same addresses for any separator', () => {
  const separators = fc.constantFrom('\n', '\r\n', ', ', ' ', '\t', ';', '","');
  fc.assert(
    fc.property(fc.uniqueArray(fc.ipV4()), separators, (ips, separator) => {
      expect(parseIpList(ips.join(separator)).entries).toEqual(ips.map(ip => ({ ip })));
    }),
    PROPERTY_OPTIONS,
  );
});

test('accounts for an address among arbitrary text', () => {
  fc.assert(
    fc.property(fc.string(), fc.ipV4(), fc.string(), (before, ip, after) => {
      const { entries, errors, warnings } = parseIpList(`${before} ${ip} ${after}`);
      expect(entries.some(entry => entry.ip === ip) || errors.length + warnings.length > 0).toBe(
        true,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('reads its own output unchanged', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.ipV4(), fc.ipV6())), ips => {
      const { entries } = parseIpList(ips.join('\n'));
      expect(parseIpList(entries.map(({ ip }) => ip).join('\n'))).toMatchObject({
        entries,
        errors: [],
        warnings: [],
      });
    }),
    PROPERTY_OPTIONS,
  );
});
