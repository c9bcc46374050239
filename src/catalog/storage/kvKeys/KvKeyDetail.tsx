import Braces from 'lucide-react-native/icons/braces';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';

import {
  Banner,
  Card,
  ResourceHeading,
  RowGroup,
  Section,
  Text,
  TextButton,
  ValueRow,
} from '../../../components';
import { ChangeSection } from '../../../containers';
import type { KvValue } from '../../../core/kv/kvValue';
import { useCopyToClipboard, useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatBytes, formatDateTime } from '../../../i18n/format';
import type { KvKey } from '../../../services/provider/kvKeys';
import {
  definePage,
  DeleteResourceRow,
  DetailPage,
  SectionFallback,
  useOpenPage,
} from '../../shared';
import type { KvNamespacePageProps } from '../kvNamespaces/KvNamespacePicker';
import { buildKeyDeletion } from './changes';
import { kvKeyFormPage } from './KvKeyForm';
import { describeMetadata, formatKeyExpiration } from './presentation';
import { kvEntryQuery } from './queries';

const t = getTranslator('kvKeys');
const tCommon = getTranslator('common');

const COLLAPSED_TEXT_LENGTH = 600;

function ValueSection({ value: { format, text } }: { value: KvValue }): ReactElement {
  const copyToClipboard = useCopyToClipboard();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && text.length > COLLAPSED_TEXT_LENGTH;
  const canCopy = format === 'text' && text !== '';
  return (
    <Section
      title={t('fields.value')}
      action={
        canCopy
          ? {
              label: tCommon('copy'),
              accessibilityLabel: t('copyValue'),
              icon: Copy,
              onPress: () => copyToClipboard(text),
            }
          : undefined
      }
    >
      {format !== 'text' && <Banner tone="neutral" message={t(`notEditable.${format}`)} />}
      {format !== 'oversized' && (
        <Card>
          {text === '' ? (
            <Text variant="secondary" color="textMuted">
              {t('emptyValue')}
            </Text>
          ) : (
            <Text variant="mono" selectable>
              {isCollapsed ? `${text.slice(0, COLLAPSED_TEXT_LENGTH)}…` : text}
            </Text>
          )}
          {isCollapsed && <TextButton label={t('showAll')} onPress={() => setIsExpanded(true)} />}
        </Card>
      )}
    </Section>
  );
}

function KvKeyDetail({ row, ...parent }: KvNamespacePageProps & { row: KvKey }): ReactElement {
  const { scope, namespace } = parent;
  const { name } = row;
  const openPage = useOpenPage();
  const copyToClipboard = useCopyToClipboard();
  const query = useProviderQuery(kvEntryQuery, {
    ...scope,
    namespaceId: namespace.id,
    keyName: name,
  });
  const entry = query.data;
  const key = entry ?? row;
  const expiration = formatKeyExpiration(key);
  const metadataFields = describeMetadata(entry?.metadataText ?? '');
  const isReadOnly = entry !== undefined && entry.value.format !== 'text';
  return (
    <DetailPage
      title={t('detailTitle')}
      scope={scope}
      query={{ ...query, data: key }}
      mainAction={
        isReadOnly
          ? undefined
          : {
              label: t('edit'),
              permission: 'workersKv.edit',
              isDisabled: entry === undefined,
              onPress: () => openPage(kvKeyFormPage, { ...parent, keyName: name }),
            }
      }
    >
      <ResourceHeading
        icon={Braces}
        title={name}
        status={{
          label: expiration ?? t('neverExpires'),
          tone: expiration === undefined ? 'neutral' : 'warning',
        }}
        caption={namespace.title}
      />
      {query.error?.kind !== 'notFound' && <SectionFallback query={query} />}
      {entry && <ValueSection value={entry.value} />}
      {metadataFields.length > 0 && (
        <Section title={t('fields.metadata')}>
          <RowGroup>
            {metadataFields.map(({ label, value }) => (
              <ValueRow
                key={label}
                label={label}
                value={value}
                isMonospace
                onCopy={copyToClipboard}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={tCommon('details')} footnote={t('staleNote')}>
        <RowGroup>
          <ValueRow label={t('fields.key')} value={name} isMonospace onCopy={copyToClipboard} />
          {entry?.value.byteCount !== undefined && (
            <ValueRow label={t('fields.size')} value={formatBytes(entry.value.byteCount)} />
          )}
          {key.expiration !== undefined && (
            <ValueRow label={t('fields.expiry')} value={formatDateTime(key.expiration * 1000)} />
          )}
        </RowGroup>
      </Section>
      <ChangeSection>
        <DeleteResourceRow
          confirmLabel={t('remove.action')}
          title={t('remove.title', { name })}
          message={t('remove.message', { namespaceName: namespace.title })}
          emphasis={[namespace.title]}
          typedName={name}
          change={buildKeyDeletion(parent, name)}
          successMessage={t('remove.done')}
        />
      </ChangeSection>
    </DetailPage>
  );
}

export const kvKeyDetailPage = definePage('kvKeyDetail', KvKeyDetail);
