import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';

import { ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import { ChangeSection } from '../../../containers';
import { useCopyToClipboard, useProviderQuery, useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatUnknownValue } from '../../../i18n/format';
import type { WorkerSecret } from '../../../services/provider/workerSecrets';
import {
  definePage,
  DeleteResourceRow,
  MASKED_VALUE,
  ResourceDetail,
  useOpenPage,
} from '../../shared';
import type { WorkerPageProps } from '../shared/workerQueries';
import { buildSecretDeletion } from './changes';
import { workerSecretsQuery } from './queries';
import { secretFormPage } from './SecretForm';

const t = getTranslator('workerSecrets');
const tCommon = getTranslator('common');

function formatSecretType(type: WorkerSecret['type']): string {
  return type === 'secret_text' || type === 'secret_key'
    ? t(`types.${type}`)
    : formatUnknownValue(type);
}

function SecretDetail({
  scope,
  workerName,
  secretName,
}: WorkerPageProps & { secretName: string }): ReactElement {
  const openPage = useOpenPage();
  const copyToClipboard = useCopyToClipboard();
  useScreenTitle(t('detailTitle'));
  return (
    <ResourceDetail
      scope={scope}
      query={useProviderQuery(workerSecretsQuery, { ...scope, workerName })}
      selectResource={secrets => secrets.find(({ name }) => name === secretName)}
      // Writing text to a secret of another type would change the type that the code receives.
      getMainAction={({ type }) =>
        type === 'secret_text'
          ? {
              label: t('replace'),
              permission: 'workersScripts.edit',
              onPress: () => openPage(secretFormPage, { scope, workerName, secretName }),
            }
          : undefined
      }
    >
      {({ name, type }) => (
        <>
          <ResourceHeading
            icon={KeyRound}
            title={name}
            status={{ label: t('encrypted'), tone: 'success' }}
            explanation={t('explanation', { workerName })}
            explanationTone="accent"
          />
          <Section title={tCommon('details')}>
            <RowGroup>
              <ValueRow label={t('fields.value')} value={MASKED_VALUE} isMonospace />
              <ValueRow label={t('fields.type')} value={formatSecretType(type)} />
              <ValueRow
                label={t('fields.usage')}
                value={`env.${name}`}
                isMonospace
                onCopy={copyToClipboard}
              />
            </RowGroup>
          </Section>
          <ChangeSection>
            <DeleteResourceRow
              confirmLabel={t('remove.action')}
              title={t('remove.title', { name })}
              message={t('remove.message', { workerName })}
              emphasis={[workerName]}
              typedName={name}
              change={buildSecretDeletion(scope, workerName, name)}
              successMessage={t('remove.done')}
            />
          </ChangeSection>
        </>
      )}
    </ResourceDetail>
  );
}

export const secretDetailPage = definePage('workerSecretDetail', SecretDetail);
