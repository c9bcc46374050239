import fc from 'fast-check';

import { parseDeepLink } from '../../src/navigation/linking';

export function describeLinkParser() {
  describe('parseDeepLink', () => {
    test.each([
      ['app://zone/e1a4', { type: 'zone', zoneId: 'e1a4' }],
      [' APP://Zone/E1A4/ ', { type: 'zone', zoneId: 'e1a4' }],
      ['app://zone/e1a4/dns', { type: 'zone', zoneId: 'e1a4', tab: 'Dns' }],
      ['app://zone/e1a4?id=other&screen=Cache#purge', { type: 'zone', zoneId: 'e1a4' }],
      ['app://zone/%E0%A4%A', { type: 'zone', zoneId: '_e0_a4_a' }],
      ['app://zone/', { type: 'zone', zoneId: '' }],
      ['app://workspace/ip-access-rules', { type: 'workspaceItem', itemKey: 'ip-access-rules' }],
      ['app://workspace?id=tunnels', { type: 'workspaceItem', itemKey: '' }],
      ['app://zone/e1a4/cache', null],
      ['app://WorkspaceItem', null],
      ['app://AddConnection', null],
      ['app://', null],
      ['https://example.com/zone/e1a4', null],
    ])('parses %j', (url, expected) => {
      expect(parseDeepLink(url)).toEqual(expected);
    });

    test('returns only a plain id for any input', () => {
      const prefixes = fc.constantFrom('app://', 'app://zone/', 'app://workspace/');
      fc.assert(
        fc.property(
          prefixes,
          fc.oneof(fc.string(), fc.string({ unit: 'binary' })),
          (prefix, suffix) => {
            const destination = parseDeepLink(prefix + suffix);

            expect(destination?.zoneId ?? destination?.itemKey ?? '').toMatch(/^[\w-]*$/);
          },
        ),
        { seed: 8, numRuns: 300 },
      );
    });
  });
}
