import { ZONE_IDS } from '../../../dev/server/fixtureIds';
import { dnsRecords } from '../../../dev/server/routes/dns/dnsRecordFixtures';
import { getZoneSetting } from '../../../dev/server/state/zoneSettings';
import { zoneTabItems } from '../../../src/catalog/zoneTabItems';
import { executeChange } from '../../../src/store/changes/executeChange';

export const RECORDS_PATH = `/zones/${ZONE_IDS.exampleCom}/dns_records`;

export function findStoredRecord(provider, relativeName) {
  return dnsRecords
    .get(provider.state, ZONE_IDS.exampleCom)
    .find(({ name }) => name === `${relativeName}.example.com`);
}

export function getStoredSetting(provider, settingId) {
  return getZoneSetting(provider.state, ZONE_IDS.exampleCom, settingId);
}

export function undoNewestChange({ store, scope, getActivityEntries }) {
  const { kind, payload } = getActivityEntries()[0].undo;
  const handler = zoneTabItems
    .flatMap(item => item.undoHandlers ?? [])
    .find(candidate => candidate.kind === kind);
  return store.dispatch(
    executeChange({ ...handler.createRequest(payload, scope), scope, summary: 'Undo' }),
  );
}
