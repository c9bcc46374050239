import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { Card, Separator } from '../atoms/Card';

/** A card with a separator between its children. It renders nothing without children. */
export function RowGroup({ children }: PropsWithChildren): ReactElement | null {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card variant="flush">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
