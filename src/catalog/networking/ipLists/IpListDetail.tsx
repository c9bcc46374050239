import ListChecks from 'lucide-react-native/icons/list-checks';
import ListX from 'lucide-react-native/icons/list-x';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { ListRow, ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import { ChangeRow, ChangeSection } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useCopyToClipboard, useProviderQuery, useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatRelativeTime } from '../../../i18n/format';
import {
  definePage,
  DeleteResourceRow,
  RelatedSection,
  ResourceDetail,
  useOpenPage,
} from '../../shared';
import { addAddressesFormPage } from './AddAddressesForm';
import { addressListPage } from './AddressList';
import { buildDeleteChange } from './changes';
import { ipListFormPage } from './IpListForm';
import { countRules, describeUsage, explainUsage, formatAddressCount } from './presentation';
import { ipListItemsQuery, ipListsQuery } from './queries';

const t = getTranslator('ipLists');
const tCommon = getTranslator('common');

const PREVIEW_ROW_COUNT = 4;

function IpListDetail({ scope, listId }: { scope: AccountScope; listId: string }): ReactElement {
  const openPage = useOpenPage();
  const copyToClipboard = useCopyToClipboard();
  const itemsQuery = useProviderQuery(ipListItemsQuery, { ...scope, listId });
  useScreenTitle(t('detailTitle'));

  return (
    <ResourceDetail
      scope={scope}
      query={useProviderQuery(ipListsQuery, scope)}
      otherQueries={[itemsQuery]}
      selectResource={lists => lists.find(({ id }) => id === listId)}
      getMainAction={list => ({
        label: t('addItems.title'),
        permission: 'filterLists.edit',
        onPress: () => openPage(addAddressesFormPage, { scope, list }),
      })}
    >
      {list => (
        <>
          <ResourceHeading
            icon={ListChecks}
            title={list.name}
            status={describeUsage(list)}
            caption={formatAddressCount(list.num_items ?? 0)}
            explanation={explainUsage(list)}
          />
          <RelatedSection
            title={t('fields.addresses')}
            action={
              (itemsQuery.data?.length ?? 0) > PREVIEW_ROW_COUNT
                ? { label: t('showAll'), onPress: () => openPage(addressListPage, { scope, list }) }
                : undefined
            }
            query={itemsQuery}
            emptyMessage={t('noAddresses.message')}
          >
            {items =>
              items
                .slice(0, PREVIEW_ROW_COUNT)
                .map(item => (
                  <ListRow
                    key={item.id}
                    title={item.ip}
                    subtitle={item.comment ?? undefined}
                    maxLineCount={2}
                  />
                ))
            }
          </RelatedSection>
          <Section title={tCommon('details')}>
            <RowGroup>
              <ValueRow label={t('fields.description')} value={list.description} />
              <ValueRow
                label={t('fields.reference')}
                value={`$${list.name}`}
                isMonospace
                onCopy={copyToClipboard}
              />
              <ValueRow
                label={tCommon('lastChanged')}
                value={formatRelativeTime(list.modified_on)}
              />
            </RowGroup>
          </Section>
          <ChangeSection>
            <ChangeRow
              scope={scope}
              permission="filterLists.edit"
              icon={Pencil}
              title={t('edit')}
              onPress={() => openPage(ipListFormPage, { scope, list })}
            />
            {list.num_items !== 0 && (
              <ChangeRow
                scope={scope}
                permission="filterLists.edit"
                icon={ListX}
                title={t('removeItems.open')}
                onPress={() => openPage(addressListPage, { scope, list })}
              />
            )}
            <DeleteResourceRow
              title={t('remove.title', { name: list.name })}
              message={t('remove.message')}
              typedName={list.num_items === 0 ? undefined : list.name}
              disabledReason={countRules(list) > 0 ? t('remove.isUsed') : undefined}
              confirmLabel={t('remove.action')}
              change={buildDeleteChange(scope, list)}
              successMessage={t('remove.done')}
            />
          </ChangeSection>
        </>
      )}
    </ResourceDetail>
  );
}

export const ipListDetailPage = definePage('ipListDetail', IpListDetail);
