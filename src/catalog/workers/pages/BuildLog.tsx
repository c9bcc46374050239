import Copy from 'lucide-react-native/icons/copy';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  HStack,
  ListScreen,
  MessageState,
  NoMatchState,
  SearchField,
  Text,
  VStack,
} from '../../../components';
import { QueryFallback, StatusBanners } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { filterBySearchText } from '../../../core/text/search';
import { useCopyToClipboard, useRefresh, useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import type { PagesDeployment, PagesProject } from '../../../services/provider/pagesProjects';
import { spacing } from '../../../theme';
import { definePage, useDetailQuery } from '../../shared';
import { isDeploymentBuilding } from './presentation';
import { pagesDeploymentQuery, useBuildLog } from './queries';

const t = getTranslator('pagesProjects');

export interface PagesDeploymentPageProps {
  scope: AccountScope;
  projectRow: PagesProject;
  row: PagesDeployment;
}

export function BuildLogLine({ text }: { text: string }): ReactElement {
  return (
    <Text variant="mono" color={/\b(error|failed)\b/i.test(text) ? 'danger' : 'text'} selectable>
      {text}
    </Text>
  );
}

function BuildLog({ scope, projectRow, row }: PagesDeploymentPageProps): ReactElement {
  const copyToClipboard = useCopyToClipboard();
  const [searchText, setSearchText] = useState('');
  const target = { ...scope, projectName: projectRow.name, deploymentId: row.id };
  const deployment = useDetailQuery(pagesDeploymentQuery, target, row, isDeploymentBuilding).data;
  const query = useBuildLog(target, isDeploymentBuilding(deployment));
  const refresh = useRefresh(scope, [query]);
  const lines = (query.data ?? []).map((text, index) => ({ text, lineNumber: index + 1 }));
  useScreenTitle(t('log.title'));

  const emptyState =
    lines.length > 0 ? (
      <NoMatchState searchText={searchText} onClear={() => setSearchText('')} />
    ) : (
      <MessageState icon={ScrollText} title={t('log.title')} message={t('log.empty')} />
    );
  return (
    <ListScreen
      items={filterBySearchText(lines, searchText, line => line.text)}
      getKey={line => String(line.lineNumber)}
      renderRow={({ text, lineNumber }) => (
        <HStack gap="md" align="flex-start" style={styles.line}>
          <VStack>
            <Text variant="mono" color="textSubtle">
              {String(lineNumber).padStart(String(lines.length).length)}
            </Text>
          </VStack>
          <VStack isFlexible>
            <BuildLogLine text={text} />
          </VStack>
        </HStack>
      )}
      onRefresh={refresh}
      header={
        <>
          <StatusBanners query={query} />
          <SearchField value={searchText} onChangeText={setSearchText} />
        </>
      }
      emptyState={query.data ? emptyState : <QueryFallback query={query} />}
      footer={
        <Button
          label={t('log.copy')}
          icon={Copy}
          variant="secondary"
          isDisabled={lines.length === 0}
          onPress={() => copyToClipboard(lines.map(line => line.text).join('\n'))}
        />
      }
    />
  );
}

export const buildLogPage = definePage('pagesBuildLog', BuildLog);

const styles = StyleSheet.create({
  line: { paddingHorizontal: spacing.card, paddingVertical: spacing.sm },
});
