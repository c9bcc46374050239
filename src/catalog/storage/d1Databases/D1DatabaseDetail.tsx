import Database from 'lucide-react-native/icons/database';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';

import {
  HStack,
  ResourceHeading,
  RowGroup,
  Section,
  StatCard,
  ValueRow,
} from '../../../components';
import { ChangeSection } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useCopyToClipboard, useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatBytes, formatDate, formatOnOff, formatUnknownValue } from '../../../i18n/format';
import type { D1Database } from '../../../services/provider/d1Databases';
import {
  definePage,
  DeleteResourceRow,
  DetailPage,
  SectionFallback,
  useDetailQuery,
  useOpenPage,
} from '../../shared';
import { formatJurisdiction } from '../shared/placement';
import { buildDatabaseDeletion } from './changes';
import { d1RestoreFormPage } from './D1RestoreForm';
import { d1BookmarkQuery, d1DatabaseQuery } from './queries';

const t = getTranslator('d1Databases');
const tCommon = getTranslator('common');
const tStorage = getTranslator('storage');

function formatReplication(mode: string | undefined): string {
  return mode === 'auto' || mode === 'disabled'
    ? formatOnOff(mode === 'auto')
    : formatUnknownValue(mode);
}

function D1DatabaseDetail({ scope, row }: { scope: AccountScope; row: D1Database }): ReactElement {
  const openPage = useOpenPage();
  const copyToClipboard = useCopyToClipboard();
  const target = { ...scope, databaseId: row.uuid };
  const query = useDetailQuery(d1DatabaseQuery, target, row);
  const bookmark = useProviderQuery(d1BookmarkQuery, target);
  const database = query.data;
  const { name, file_size, read_replication } = database;
  return (
    <DetailPage
      title={t('detailTitle')}
      scope={scope}
      query={query}
      otherQueries={[bookmark]}
      mainAction={{
        label: t('restore.action'),
        permission: 'd1.edit',
        onPress: () => openPage(d1RestoreFormPage, { scope, database }),
      }}
    >
      <ResourceHeading icon={Database} title={name} explanation={t('explanation')} />
      <HStack>
        <StatCard
          icon={HardDrive}
          label={t('fields.size')}
          value={typeof file_size === 'number' ? formatBytes(file_size) : tCommon('unknown')}
        />
      </HStack>
      <Section title={t('timeTravel.title')} footnote={t('timeTravel.hint')}>
        <SectionFallback query={bookmark} />
        <RowGroup>
          {bookmark.data && (
            <ValueRow
              label={t('timeTravel.current')}
              value={bookmark.data.bookmark}
              isMonospace
              onCopy={copyToClipboard}
            />
          )}
        </RowGroup>
      </Section>
      <Section title={tCommon('details')}>
        <RowGroup>
          <ValueRow
            label={tStorage('jurisdiction')}
            value={formatJurisdiction(database.jurisdiction)}
          />
          {read_replication && (
            <ValueRow
              label={t('fields.replication')}
              value={formatReplication(read_replication.mode)}
            />
          )}
          <ValueRow label={tCommon('created')} value={formatDate(database.created_at)} />
          <ValueRow
            label={t('fields.id')}
            value={database.uuid}
            isMonospace
            onCopy={copyToClipboard}
          />
        </RowGroup>
      </Section>
      <ChangeSection>
        <DeleteResourceRow
          confirmLabel={t('remove.action')}
          title={t('remove.title', { name })}
          message={t('remove.message')}
          typedName={name}
          change={buildDatabaseDeletion(scope, database)}
          successMessage={t('remove.done')}
        />
      </ChangeSection>
    </DetailPage>
  );
}

export const d1DatabaseDetailPage = definePage('d1DatabaseDetail', D1DatabaseDetail);
