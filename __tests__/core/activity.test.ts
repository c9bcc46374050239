import fc from 'fast-check';

import { encodeCsv } from '../../src/core/activity/encodeCsv';
import { filterByPeriod } from '../../src/core/activity/exportPeriod';
import { filterEntries, searchEntries } from '../../src/core/activity/filterActivity';
import { createActivityReport } from '../../src/store/activity/activityReport';
import { createEntry, parseReport } from '../support/activity';

const getIds = entries => entries.map(entry => entry.id);

describe('encodeCsv', () => {
  test('starts with a byte order mark and ends each record with CRLF', () => {
    expect(
      encodeCsv([
        ['a', ''],
        ['c', 'd'],
      ]),
    ).toBe('\uFEFF"a",""\r\n"c","d"\r\n');
  });

  test.each([
    ['say "hi"', '"say ""hi"""'],
    ['a,b;c', '"a,b;c"'],
    ['line 1\r\nline 2\nline 3', '"line 1\r\nline 2\nline 3"'],
    ['bücher.example 日本語 🚀', '"bücher.example 日本語 🚀"'],
    ['=SUM(A1:A9)', '"\'=SUM(A1:A9)"'],
    ['=1+1\nline 2', '"\'=1+1\nline 2"'],
    ['="a"', '"\'=""a"""'],
    ['+1', '"\'+1"'],
    ['-1', '"\'-1"'],
    ['@name', '"\'@name"'],
    ['\tvalue', '"\'\tvalue"'],
    ['  =1', '"\'  =1"'],
    ['＝1', '"\'＝1"'],
    ['v=spf1 -all', '"v=spf1 -all"'],
  ])('encodes %j', (cell, expectedText) => {
    expect(encodeCsv([[cell]])).toBe(`\uFEFF${expectedText}\r\n`);
  });

  test('shortens a cell that exceeds the limit of Excel, at a character boundary', () => {
    expect(encodeCsv([[`a${'🚀'.repeat(20_000)}`]])).toBe(`\uFEFF"a${'🚀'.repeat(15_999)}…"\r\n`);
  });

  test('keeps any text in its own cell, and never starts a cell with a formula', () => {
    const cellText = fc.string({ unit: fc.constantFrom(...'a,"\r\n\t =+-@ü🚀') });
    fc.assert(
      fc.property(fc.array(cellText, { minLength: 1 }), cells => {
        const decodedCells = [...encodeCsv([cells]).matchAll(/"((?:[^"]|"")*)"(?:,|\r\n$)/g)].map(
          match => match[1].replaceAll('""', '"'),
        );

        expect(decodedCells.filter(cell => /^\s*[=+\-@]/.test(cell))).toEqual([]);
        expect(decodedCells.map(cell => cell.replace(/^'/, ''))).toEqual(cells);
      }),
      { seed: 1 },
    );
  });
});

describe('the report', () => {
  const createRow = fields => parseReport(createActivityReport([createEntry(fields)], 0))[0];

  test('has names, ids and an ISO time', () => {
    expect(createRow({})).toEqual({
      'Time (UTC)': '2026-03-14T09:41:00.000Z',
      Result: 'Succeeded',
      Action: 'Edit DNS record',
      Summary: 'Edit A record www',
      Zone: 'example.com',
      Account: 'Example Studio',
      Connection: 'Production',
      Details: '',
      Error: '',
      'Zone ID': 'zone1',
      'Account ID': 'account1',
      'Connection ID': 'connection1',
      'Entry ID': 'entry1',
      'Undone entry ID': '',
    });
  });

  test('lists changed, added, removed and secret fields on separate lines', () => {
    const fieldChanges = [
      { label: 'TTL', before: 'Auto', after: '1 hour' },
      { label: 'Comment', after: 'Shop, "EU"' },
      { label: 'Note', before: 'Old' },
      { label: 'Value', isSensitive: true },
    ];

    expect(createRow({ fieldChanges }).Details).toBe(
      'TTL: Auto → 1 hour\nComment: Shop, "EU"\nNote: Old → (removed)\nValue: (not stored)',
    );
  });

  test('gives the reason and the code of a failure', () => {
    const error = { kind: 'rejected', code: 81057, message: 'Record already exists.' };

    expect(createRow({ result: 'failure', error }).Error).toMatch(/already exists\.\n.*81057/);
  });

  test('does not call an interrupted change failed', () => {
    expect(createRow({ result: 'failure', isOutcomeUnknown: true })).toMatchObject({
      Result: 'Unconfirmed',
      Error: expect.stringContaining('may have been applied'),
    });
  });
});

describe('filters', () => {
  const entries = [
    createEntry({ id: 'dns', fieldChanges: [{ label: 'Address', before: '192.0.2.7' }] }),
    createEntry({
      id: 'purge',
      action: 'cache_purge',
      summary: 'Purge 1 tag',
      result: 'failure',
      zoneId: 'zone2',
      zoneName: 'bücher.example',
      purge: { mode: 'tags', targets: ['spring-sale'] },
    }),
    createEntry({
      id: 'tunnel',
      action: 'workspace_change',
      summary: 'Delete tunnel office',
      connectionId: 'connection2',
      accountId: 'account2',
      zoneId: undefined,
      zoneName: undefined,
    }),
  ];

  test.each([
    [{}, ['dns', 'purge', 'tunnel']],
    [{ result: 'failure' }, ['purge']],
    [{ kind: 'products' }, ['tunnel']],
    [{ connectionId: 'connection1' }, ['dns', 'purge']],
    [{ accountId: 'account2' }, ['tunnel']],
    [{ zoneIds: ['zone1', 'zone2'] }, ['dns', 'purge']],
    [{ connectionId: 'connection1', result: 'success' }, ['dns']],
  ])('%j keeps %j', (filter, expectedIds) => {
    expect(getIds(filterEntries(entries, filter))).toEqual(expectedIds);
  });

  test.each([
    [' OFFICE  tunnel ', ['tunnel']],
    ['192.0.2.7', ['dns']],
    ['spring-sale', ['purge']],
    ['bu\u0308cher', ['purge']],
    ['undefined', []],
  ])('searching for %j finds %j', (searchText, expectedIds) => {
    expect(getIds(searchEntries(entries, searchText))).toEqual(expectedIds);
  });
});

describe('export periods', () => {
  const localTimes = [
    '2026-01-04T00:00',
    '2026-01-03T23:59',
    '2026-01-01T00:00',
    '2025-12-31T23:59',
    '2025-12-01T00:00',
    '2025-11-30T23:59',
    '2024-06-01T12:00',
  ];
  const entries = localTimes.map(id => createEntry({ id, at: new Date(id).toISOString() }));

  test.each([
    ['last7Days', localTimes.slice(0, 1)],
    ['thisMonth', localTimes.slice(0, 3)],
    ['last30Days', localTimes.slice(0, 4)],
    ['lastMonth', localTimes.slice(3, 5)],
    ['last90Days', localTimes.slice(0, 6)],
    ['allTime', localTimes],
  ])('%s starts and ends at local midnight', (period, expectedIds) => {
    expect(getIds(filterByPeriod(entries, period, Date.parse('2026-01-10T15:00')))).toEqual(
      expectedIds,
    );
  });
});
