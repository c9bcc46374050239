import type { PropsWithChildren, ReactElement } from 'react';

import {
  ChangeButton,
  ListRow,
  RowGroup,
  Section,
  type ChangeButtonProps,
  type ListRowProps,
} from '../../components';
import type { Permission } from '../../core/permissions/permission';
import type { ProviderScope } from '../../core/scope/providerScope';
import { useChangeAvailability } from '../../hooks';
import { getTranslator } from '../../i18n';
import { describeChangeBlocker } from '../../i18n/describeError';

const t = getTranslator('common');

/** Where a control's change applies, and the permission that it needs. */
export interface ChangeTarget {
  scope: ProviderScope;
  permission: Permission;
}

export type ScopedChangeButtonProps = ChangeTarget & Omit<ChangeButtonProps, 'availability'>;

export function ScopedChangeButton({
  scope,
  permission,
  ...buttonProps
}: ScopedChangeButtonProps): ReactElement {
  return <ChangeButton {...buttonProps} availability={useChangeAvailability(scope, permission)} />;
}

/** A titled group of `ChangeRow`s, with the Edit label. */
export function ChangeSection({
  title = t('actions'),
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement {
  return (
    <Section title={title} hasEditLabel>
      <RowGroup>{children}</RowGroup>
    </Section>
  );
}

/** A row that leads to a change. When the change is blocked, its subtitle is the reason. */
export function ChangeRow({
  scope,
  permission,
  isDestructive,
  ...rowProps
}: ChangeTarget & ListRowProps & { isDestructive?: boolean }): ReactElement {
  const reason = describeChangeBlocker(useChangeAvailability(scope, permission));
  return (
    <ListRow
      titleColor={isDestructive ? 'danger' : 'text'}
      iconTone={isDestructive ? 'danger' : 'accent'}
      touchableProps={{
        'aria-label': rowProps.title,
        accessibilityHint: reason ?? rowProps.subtitle,
      }}
      {...rowProps}
      subtitle={reason ?? rowProps.subtitle}
      isDisabled={rowProps.isDisabled || reason !== undefined}
    />
  );
}
