import {
  normalizeLanguage,
  normalizeOrigin,
  setsCustomCacheKey,
} from '../../../src/core/purge/cacheKeyVariant';
import { replaceEntries } from '../../../src/core/purge/editInputText';
import { createPurgeParser } from '../../../src/core/purge/parsePurgeTargets';
import {
  findDnsWarning,
  getProxyStatuses,
  listPathHostnames,
} from '../../../src/core/purge/proxyStatus';
import { addRequestToDraft, EMPTY_PURGE_DRAFT } from '../../../src/core/purge/purgeDraft';
import { getWholeSiteHostnames } from '../../../src/core/purge/purgeRequest';
import { listStaleCauses } from '../../../src/core/purge/staleCauses';

const zoneName = 'example.com';

describe('DNS warnings', () => {
  const proxyStatuses = getProxyStatuses([
    { type: 'A', name: 'example.com', proxied: true },
    { type: 'AAAA', name: 'example.com', proxied: false },
    { type: 'CNAME', name: 'cdn.example.com', proxied: true },
    { type: 'A', name: 'mail.example.com', proxied: false },
    { type: 'CNAME', name: '*.apps.example.com', proxied: true },
    { type: 'TXT', name: 'notes.example.com', proxied: false },
  ]);

  test.each([
    ['example.com', undefined],
    ['a.b.apps.example.com', undefined],
    ['custom.example.net', undefined],
    ['mail.example.com', 'dnsOnly'],
    ['notes.example.com', 'noDnsRecord'],
  ])('%s has the warning %s', (hostname, expectedWarning) => {
    expect(findDnsWarning(hostname, { zoneName, proxyStatuses })).toBe(expectedWarning);
  });

  test('offers the apex, www and the proxied hostnames for paths', () => {
    expect(listPathHostnames({ zoneName, proxyStatuses })).toEqual([
      'example.com',
      'www.example.com',
      'cdn.example.com',
    ]);
  });
});

test.each([
  [{ cache_by_device_type: true }, true, true],
  [{ custom_key: { cookie: { include: ['currency'] } } }, true, true],
  [{ custom_key: { user: { geo: true } } }, false, false],
  [{ custom_key: { user: { geo: false }, header: { include: [] } } }, true, false],
  [undefined, true, false],
])('the cache key %j with enabled=%s is custom: %s', (cache_key, enabled, expected) => {
  const rule = { action: 'set_cache_settings', expression: 'true', enabled };

  expect(setsCustomCacheKey({ ...rule, action_parameters: { cache_key } })).toBe(expected);
});

test.each([
  [' App.Example.com/login ', 'https://app.example.com'],
  ['http://example.com:8080/', 'http://example.com:8080'],
  ['https://example.com:443', 'https://example.com'],
  ['ftp://example.com', null],
  ['two words', null],
])('normalizes the origin %j', (input, expected) => {
  expect(normalizeOrigin(input)).toBe(expected);
});

test.each([
  [' DE ', 'de'],
  ['pt_BR', 'pt-BR'],
  ['German', null],
])('normalizes the language %j', (input, expected) => {
  expect(normalizeLanguage(input)).toBe(expected);
});

test.each([
  ['hosts', ['www.example.com'], ['www.example.com']],
  ['prefixes', ['example.com/', 'www.example.com/blog'], ['example.com']],
  ['files', ['https://example.com/'], []],
  ['tags', ['example.com'], []],
])('finds the whole sites among the %s %j', (mode, targets, expectedHostnames) => {
  expect(getWholeSiteHostnames({ mode, targets })).toEqual(expectedHostnames);
});

test('removing an entry keeps the other values of its line and the other lines', () => {
  const input = { mode: 'files', inputText: '- /a\n/b, /c "/d,"\n\n/e#top', zoneName } as const;
  const entries = createPurgeParser(input)(input.inputText);

  expect(replaceEntries(input, entries, new Map([[entries[2], '']]))).toBe(
    '- /a\n/b\n"/d,"\n\n/e#top',
  );
});

test('editing a purge appends its targets, and restores its options and custom hostnames', () => {
  const draft = { ...EMPTY_PURGE_DRAFT, inputText: '/a\n' };
  const request = { mode: 'files', targets: ['https://example.net/b'], isInvalidation: true };

  expect(addRequestToDraft(draft, request, zoneName)).toEqual({
    inputText: '/a\nhttps://example.net/b',
    allowedHostnames: ['example.net'],
    options: { isInvalidation: true },
  });
});

describe('causes of stale content', () => {
  const targets = ['https://example.com/', 'https://example.com/a?v=1', 'https://www.example.com/'];
  const getNextRequest = (request, code) =>
    listStaleCauses(request, zoneName).find(cause => cause.code === code)?.nextRequest;

  test.each([
    ['cacheKey', { mode: 'prefixes', targets: ['example.com/a'] }],
    ['otherHostname', { mode: 'files', targets: ['https://www.example.com/a?v=1'] }],
    ['linkedFiles', { mode: 'hosts', targets: ['example.com', 'www.example.com'] }],
  ])('%s follows a URL purge with the matching request', (code, expectedRequest) => {
    expect(getNextRequest({ mode: 'files', targets }, code)).toEqual(expectedRequest);
  });

  test('an invalidation is followed by the same purge', () => {
    const request = { mode: 'tags', targets: ['home'] };

    expect(getNextRequest({ ...request, isInvalidation: true }, 'invalidation')).toEqual(request);
  });
});
