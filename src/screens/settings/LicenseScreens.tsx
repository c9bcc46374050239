import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactElement } from 'react';

import {
  Card,
  ListRow,
  ListScreen,
  NoMatchState,
  ResourceHeading,
  Screen,
  SearchField,
  Text,
} from '../../components';
import { filterBySearchText } from '../../core/text/search';
import { useScreenTitle } from '../../hooks';
import { getTranslator } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import type { ScreenProps } from '../../types/routes';
import licenses from './licenses.json';

const t = getTranslator('settings');

export function LicenseListScreen({ navigation }: ScreenProps<'Licenses'>): ReactElement {
  const [searchText, setSearchText] = useState('');
  useScreenTitle(t('licenses.title'));

  return (
    <ListScreen
      items={filterBySearchText(licenses.packages, searchText, ({ name, license }) =>
        joinDetails(name, license),
      )}
      getKey={({ name, version }) => `${name}@${version}`}
      header={
        <>
          <Text variant="secondary" color="textMuted">
            {t('licenses.introduction')}
          </Text>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('licenses.searchPlaceholder', { total: licenses.packages.length })}
          />
        </>
      }
      emptyState={<NoMatchState searchText={searchText} onClear={() => setSearchText('')} />}
      renderRow={({ name, version, license }) => (
        <ListRow
          title={name}
          subtitle={joinDetails(version, license)}
          onPress={() => navigation.navigate('License', { packageName: name, version })}
        />
      )}
    />
  );
}

export function LicenseScreen({ route }: ScreenProps<'License'>): ReactElement {
  const { packageName, version } = route.params;
  const licensedPackage = licenses.packages.find(
    candidate => candidate.name === packageName && candidate.version === version,
  );
  const licenseText = licensedPackage?.paragraphIndexes
    .map(index => licenses.paragraphs[index])
    .join('\n\n');
  useScreenTitle(t('licenses.detailTitle'));

  return (
    <Screen>
      <ResourceHeading
        icon={Scale}
        title={packageName}
        caption={joinDetails(version, licensedPackage?.license)}
      />
      <Card>
        <Text variant="secondary" color="textMuted" selectable>
          {licenseText || t('licenses.noText')}
        </Text>
      </Card>
    </Screen>
  );
}
