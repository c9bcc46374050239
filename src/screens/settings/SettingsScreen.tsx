import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { ListRow, PageTitle, RowGroup, Screen, Section, SegmentedControl } from '../../components';
import { useAppDispatch, useAppSelector, useSelectedRouteParams } from '../../hooks';
import { getTranslator } from '../../i18n';
import { preferencesChanged } from '../../store/preferences/preferencesSlice';
import type { ScreenProps } from '../../types/routes';
import { DeviceSettingsSections } from '../device/DeviceSettingsSections';
import { VERSION_LABEL } from './AboutScreen';
import { ConnectionsSection } from './ConnectionsSection';
import { PlanSection } from './PlanSection';

const t = getTranslator('settings');
const tCommon = getTranslator('common');

const THEME_OPTIONS = (['system', 'light', 'dark'] as const).map(value => ({
  value,
  label: t(`appearance.themes.${value}`),
}));

export function SettingsScreen({ navigation }: ScreenProps<'SettingsHome'>): ReactElement {
  const dispatch = useAppDispatch();
  const selectedTheme = useAppSelector(state => state.preferences.theme);
  const isAboutSelected = useSelectedRouteParams('About') !== null;

  return (
    <Screen hasTopInset>
      <PageTitle title={tCommon('tabs.settings')} />
      <ConnectionsSection />
      <PlanSection />
      <Section title={t('appearance.title')}>
        <SegmentedControl
          options={THEME_OPTIONS}
          value={selectedTheme}
          onChange={theme => dispatch(preferencesChanged({ theme }))}
        />
      </Section>
      <DeviceSettingsSections />
      <Section title={t('about.title')} footnote={tCommon('independenceNotice')}>
        <RowGroup>
          <ListRow
            icon={Info}
            title={t('about.row')}
            subtitle={VERSION_LABEL}
            isSelected={isAboutSelected}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
