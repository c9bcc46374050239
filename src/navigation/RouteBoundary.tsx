import type { ReactElement } from 'react';

import { CrashBoundary } from '../components';
import { ConfirmChangeProvider } from '../containers';

/** A `screenLayout` that gives each screen its own error boundary and confirm dialog. */
export function renderRouteBoundary({ children }: { children: ReactElement }): ReactElement {
  return (
    <CrashBoundary>
      <ConfirmChangeProvider>{children}</ConfirmChangeProvider>
    </CrashBoundary>
  );
}
