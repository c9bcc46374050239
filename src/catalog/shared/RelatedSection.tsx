import type { ReactElement } from 'react';

import {
  Banner,
  Card,
  ListSkeleton,
  RowGroup,
  Section,
  Text,
  type TextButtonProps,
} from '../../components';
import type { QueryResult } from '../../hooks';
import { getTranslator } from '../../i18n';
import { describeError } from '../../i18n/describeError';

const t = getTranslator('common');

interface RelatedSectionProps<Data> {
  title: string;
  action?: TextButtonProps;
  query: QueryResult<Data>;
  /** Without it, the section appears only once it has rows. */
  emptyMessage?: string;
  children: (data: Data) => ReactElement[];
}

/** A section of a detail page whose rows come from a read of their own. */
export function RelatedSection<Data>({
  title,
  action,
  query,
  emptyMessage,
  children,
}: RelatedSectionProps<Data>): ReactElement | null {
  const rows = query.data === undefined ? undefined : children(query.data);
  if (emptyMessage === undefined && !rows?.length) {
    return null;
  }
  return (
    <Section title={title} action={action}>
      <RowGroup>{rows}</RowGroup>
      {rows?.length === 0 && (
        <Card>
          <Text variant="secondary" color="textMuted">
            {emptyMessage}
          </Text>
        </Card>
      )}
      {rows === undefined &&
        (query.error ? (
          <Banner
            tone="warning"
            message={describeError(query.error, query.permission).title}
            action={{ label: t('retry'), onPress: () => void query.refetch() }}
          />
        ) : (
          <ListSkeleton rowCount={2} />
        ))}
    </Section>
  );
}
