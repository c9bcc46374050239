import type { ReactElement } from 'react';

import { NotificationSection } from './NotificationSection';
import { SecuritySection } from './SecuritySection';

export function DeviceSettingsSections(): ReactElement {
  return (
    <>
      <SecuritySection />
      <NotificationSection />
    </>
  );
}
