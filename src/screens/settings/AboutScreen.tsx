import Database from 'lucide-react-native/icons/database';
import History from 'lucide-react-native/icons/history';
import KeyRound from 'lucide-react-native/icons/key-round';
import Scale from 'lucide-react-native/icons/scale';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { version } from '../../../package.json';
import { AppMark, ListRow, RowGroup, Screen, Section, Text, VStack } from '../../components';
import { MAX_ACTIVITY_ENTRY_COUNT } from '../../core/activity/activityEntry';
import { useScreenTitle } from '../../hooks';
import { getTranslator } from '../../i18n';
import { formatNumber } from '../../i18n/format';
import type { ScreenProps } from '../../types/routes';

const t = getTranslator('settings');
const tCommon = getTranslator('common');

export const VERSION_LABEL = t('about.version', { version });

const FACT_ICONS = {
  tokens: KeyRound,
  activity: History,
  caches: Database,
  requests: Send,
  reports: Share,
};

function FactRow({ name }: { name: keyof typeof FACT_ICONS }): ReactElement {
  return (
    <ListRow
      icon={FACT_ICONS[name]}
      title={t(`about.facts.${name}.title`)}
      subtitle={t(`about.facts.${name}.message`, { total: formatNumber(MAX_ACTIVITY_ENTRY_COUNT) })}
    />
  );
}

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  useScreenTitle(t('about.title'));

  return (
    <Screen>
      <VStack gap="sm" align="center">
        <AppMark />
        <VStack gap="none" align="center">
          <Text role="heading" variant="heading">
            {tCommon('appName')}
          </Text>
          <Text variant="secondary" color="textMuted" selectable>
            {VERSION_LABEL}
          </Text>
        </VStack>
        <Text variant="secondary" color="textMuted" align="center">
          {tCommon('independenceNotice')}
        </Text>
      </VStack>
      <Section title={t('about.stored')}>
        <RowGroup>
          <FactRow name="tokens" />
          <FactRow name="activity" />
          <FactRow name="caches" />
        </RowGroup>
      </Section>
      <Section title={t('about.sent')}>
        <RowGroup>
          <FactRow name="requests" />
          <FactRow name="reports" />
        </RowGroup>
      </Section>
      <RowGroup>
        <ListRow
          icon={Scale}
          title={t('licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </RowGroup>
      <Text variant="caption" color="textSubtle" align="center">
        {t('about.trademark')}
      </Text>
    </Screen>
  );
}
