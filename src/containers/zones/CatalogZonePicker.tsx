import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Globe from 'lucide-react-native/icons/globe';
import { useMemo, useState, type ReactElement } from 'react';

import { Chip, PickerSheet } from '../../components';
import { useAccountZones, useAppDispatch, useCatalogScope, useZone } from '../../hooks';
import { getTranslator } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { catalogZoneSelected } from '../../store/zones/zoneChoicesSlice';
import { formatZonePlan, getZoneStatus } from './zonePresentation';

const t = getTranslator('zones');

/** Shows and switches the zone that the catalog's zone items address. */
export function CatalogZonePicker(): ReactElement | null {
  const dispatch = useAppDispatch();
  const scope = useCatalogScope();
  const selectedZone = useZone(scope);
  const zones = useAccountZones(scope);
  const [status, setStatus] = useState<'initial' | 'open' | 'closed'>('initial');
  // An account can have thousands of zones, so they are described when the picker first opens.
  const wasOpened = status !== 'initial';
  const options = useMemo(
    () =>
      (wasOpened ? zones : []).map(zone => ({
        value: zone.id,
        label: zone.displayName,
        description: joinDetails(getZoneStatus(zone).label, formatZonePlan(zone)),
      })),
    [wasOpened, zones],
  );
  if (selectedZone === undefined) {
    return null;
  }
  return (
    <>
      <Chip
        icon={Globe}
        trailingIcon={ChevronsUpDown}
        label={selectedZone.displayName}
        accessibilityLabel={t('picker.label', { zoneName: selectedZone.displayName })}
        onPress={() => setStatus('open')}
      />
      <PickerSheet
        isVisible={status === 'open'}
        onClose={() => setStatus('closed')}
        title={t('picker.title')}
        options={options}
        value={selectedZone.id}
        onSelect={zoneId => dispatch(catalogZoneSelected({ ...scope, zoneId }))}
      />
    </>
  );
}
