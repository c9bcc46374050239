import { useState, type ReactElement } from 'react';

import { RowGroup, Section, SegmentedControl, ValueRow } from '../../../components';
import { getTranslator } from '../../../i18n';
import type { SpeedTest } from '../../../services/provider/speedTests';
import { describeMetric, DEVICES, METRICS, type Device } from './presentation';

const t = getTranslator('speedTests');

/** Renders nothing until `test` has a complete report. */
export function TimingsSection({ test }: { test: SpeedTest }): ReactElement | null {
  const [selectedDevice, setSelectedDevice] = useState<Device>();
  const measuredDevices = DEVICES.filter(candidate => test[candidate]?.state === 'COMPLETE');
  const device =
    measuredDevices.find(candidate => candidate === selectedDevice) ?? measuredDevices[0];
  if (device === undefined) {
    return null;
  }
  return (
    <Section title={t('timings')}>
      <SegmentedControl
        options={measuredDevices.map(value => ({ value, label: t(`devices.${value}`) }))}
        value={device}
        onChange={setSelectedDevice}
      />
      <RowGroup>
        {METRICS.map(metric => {
          const value = test[device]?.[metric];
          if (typeof value !== 'number') {
            return null;
          }
          const { label, tone } = describeMetric(device, metric, value);
          return <ValueRow key={metric} label={t(`metrics.${metric}`)} value={label} tone={tone} />;
        })}
      </RowGroup>
    </Section>
  );
}
