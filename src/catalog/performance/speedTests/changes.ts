import type { ZoneScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import { createSpeedTest, type TestTarget } from '../../../services/provider/speedTests';
import type { Change } from '../../../store/changes/change';
import { testAvailabilityQuery, testedPagesQuery, testHistoryQuery } from './queries';

const t = getTranslator('speedTests');

export function buildRunChange(scope: ZoneScope, target: TestTarget): Change {
  return {
    scope,
    permission: 'zoneSettings.edit',
    summary: t('run.activity', { url: target.url }),
    invalidates: [testedPagesQuery, testHistoryQuery, testAvailabilityQuery],
    sendRequest: client => createSpeedTest(client, scope.zoneId, target),
  };
}
