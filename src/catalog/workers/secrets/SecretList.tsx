import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';

import { ListRow } from '../../../components';
import { useProviderQuery, useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import type { WorkerSecret } from '../../../services/provider/workerSecrets';
import {
  definePage,
  ListHeading,
  MASKED_VALUE,
  ResourceList,
  sortByText,
  useOpenPage,
  type SortOrder,
} from '../../shared';
import type { WorkerPageProps } from '../shared/workerQueries';
import { workerSecretsQuery } from './queries';
import { secretDetailPage } from './SecretDetail';
import { secretFormPage } from './SecretForm';

const t = getTranslator('workerSecrets');
const tWorkers = getTranslator('workers');

const SORT_ORDERS: SortOrder<WorkerSecret>[] = [sortByText(secret => secret.name)];

function SecretList({ scope, workerName }: WorkerPageProps): ReactElement {
  const openPage = useOpenPage();
  useScreenTitle(tWorkers('links.secrets'));
  return (
    <ResourceList
      scope={scope}
      header={<ListHeading>{workerName}</ListHeading>}
      query={useProviderQuery(workerSecretsQuery, { ...scope, workerName })}
      getKey={secret => secret.name}
      getSummary={secrets => t('summary', { count: secrets.length })}
      getSearchText={secret => secret.name}
      sortOrders={SORT_ORDERS}
      renderRow={({ name }) => (
        <ListRow
          icon={KeyRound}
          title={name}
          titleVariant="mono"
          subtitle={MASKED_VALUE}
          touchableProps={{ 'aria-label': name }}
          onPress={() => openPage(secretDetailPage, { scope, workerName, secretName: name })}
        />
      )}
      emptyState={{ icon: KeyRound, title: t('empty.title'), message: t('empty.message') }}
      mainAction={{
        label: t('add'),
        permission: 'workersScripts.edit',
        onPress: () => openPage(secretFormPage, { scope, workerName }),
      }}
    />
  );
}

export const secretListPage = definePage('workerSecretList', SecretList);
