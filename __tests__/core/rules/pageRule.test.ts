import { isForwardingLoop, normalizeUrlPattern } from '../../../src/core/rules/pageRule';

test.each([
  [' HTTPS://WWW.Example.com/Blog/* ', 'https://www.example.com/Blog/*'],
  ['*example.com/*', '*example.com/*'],
  ['*.example.com:8443/*', '*.example.com:8443/*'],
  ['img-*.example.com/*', 'img-*.example.com/*'],
  ['/my files/*', 'example.com/my%20files/*'],
  ['example.net/*', null],
  ['notexample.com/*', null],
  ['', null],
])('normalizes the URL pattern %j to %j', (input, expected) => {
  expect(normalizeUrlPattern(input, 'example.com')).toBe(expected);
});

test.each([
  ['*example.com/*', 'https://www.example.com/$1', true],
  ['example.com/*', 'https://example.com', true],
  ['example.com/*', 'https://www.example.com/$1', false],
  ['http://example.com/*', 'https://example.com/$1', false],
])('reports forwarding %s to %s as a loop: %s', (value, url, expected) => {
  const definition = {
    targets: [{ target: 'url', constraint: { operator: 'matches', value } }],
    actions: [{ id: 'forwarding_url', value: { url } }],
  };

  expect(isForwardingLoop(definition)).toBe(expected);
});
