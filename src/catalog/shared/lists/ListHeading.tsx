import type { ReactElement } from 'react';

import { Text } from '../../../components';

/** Stands above a list's search field or filter. */
export function ListHeading({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="heading">
      {children}
    </Text>
  );
}
