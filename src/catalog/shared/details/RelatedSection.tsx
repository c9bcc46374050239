import type { ReactElement } from 'react';

import { Card, RowGroup, Section, Text, type TextButtonProps } from '../../../components';
import type { QueryResult } from '../../../hooks';
import { SectionFallback } from './SectionFallback';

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
      <SectionFallback query={query} />
    </Section>
  );
}
