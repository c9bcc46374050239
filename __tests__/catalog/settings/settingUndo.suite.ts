import { ZONE_IDS } from '../../../dev/server/fixtureIds';
import { tieredCacheSettings } from '../../../dev/server/routes/performance/tieredCache';
import { botConfigurations } from '../../../dev/server/routes/security/botManagement';
import { getZoneSetting } from '../../../dev/server/state/zoneSettings';
import { networkSettingGroup } from '../../../src/catalog/networking/networkSettings/networkSettingGroup';
import { cacheSettingGroup } from '../../../src/catalog/performance/cacheSettings/cacheSettingGroup';
import { speedSettingGroup } from '../../../src/catalog/performance/speedSettings/speedSettingGroup';
import { tieredCacheGroup } from '../../../src/catalog/performance/tieredCache/tieredCacheGroup';
import { botSettingGroup } from '../../../src/catalog/security/botProtection/botSettingGroup';
import { getWriteRequests } from '../../support/fakeProvider';
import { createSession } from '../../support/testStore';
import { applySettingEdit, undoLatestChange } from './settingInteractions';

const ZONE_ID = ZONE_IDS.exampleCom;

export function describeSettingUndo(provider) {
  /** Returns the object and the property in which the fake provider stores a setting. */
  function locateSetting(group, settingId: string): [object, string] {
    if (group === botSettingGroup) {
      return [botConfigurations.get(provider.state, ZONE_ID), settingId];
    }
    const tieredSetting = tieredCacheSettings
      .get(provider.state, ZONE_ID)
      .find(({ id }) => id === settingId);
    return [tieredSetting ?? getZoneSetting(provider.state, ZONE_ID, settingId), 'value'];
  }

  describe.each([
    { group: cacheSettingGroup, settingId: 'browser_cache_ttl', before: 14_400, after: 0 },
    { group: speedSettingGroup, settingId: 'speed_brain', before: 'off', after: 'on' },
    { group: networkSettingGroup, settingId: 'pseudo_ipv4', before: 'off', after: 'add_header' },
    { group: tieredCacheGroup, settingId: 'tiered_caching', before: 'off', after: 'on' },
    {
      group: tieredCacheGroup,
      settingId: 'tiered_cache_smart_topology_enable',
      before: 'off',
      after: 'on',
    },
    { group: botSettingGroup, settingId: 'ai_search', before: 'disabled', after: 'block' },
  ])('undo of $settingId', ({ group, settingId, before, after }) => {
    test('restores the previous value', async () => {
      const session = await createSession(provider);
      await applySettingEdit(session, group, settingId, after);
      const [resource, propertyName] = locateSetting(group, settingId);
      expect(resource[propertyName]).toBe(after);

      await undoLatestChange(session);

      expect(resource[propertyName]).toBe(before);
    });

    test('sends nothing after a remote change', async () => {
      const session = await createSession(provider);
      await applySettingEdit(session, group, settingId, after);
      const [resource, propertyName] = locateSetting(group, settingId);
      resource[propertyName] = before;

      expect(await undoLatestChange(session)).toMatchObject({ error: { kind: 'conflict' } });
      expect(getWriteRequests(provider)).toHaveLength(1);
    });
  });

  test('undoing a bot setting keeps a later change to another field', async () => {
    const session = await createSession(provider);
    await applySettingEdit(session, botSettingGroup, 'ai_search', 'block');
    const configuration = botConfigurations.get(provider.state, ZONE_ID);
    configuration.ai_user = 'block';

    await undoLatestChange(session);

    expect(configuration).toMatchObject({ ai_search: 'disabled', ai_user: 'block' });
  });

  test('a setting that already has the edited value gets no write and no undo', async () => {
    const session = await createSession(provider);

    await applySettingEdit(session, speedSettingGroup, 'http3', 'on');

    expect(getWriteRequests(provider)).toEqual([]);
    expect(session.getActivityEntries()[0].undo).toBeUndefined();
  });
}
