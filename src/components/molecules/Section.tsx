import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTranslator } from '../../i18n';
import { sizes, spacing } from '../../theme';
import { Badge } from '../atoms/Badge';
import { HStack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { TextButton, type TextButtonProps } from '../atoms/TextButton';

const t = getTranslator('common');

interface SectionTitleProps {
  title: string;
  action?: TextButtonProps;
  /** Marks a section whose controls change provider data. */
  hasEditLabel?: boolean;
}

export function SectionTitle({ title, action, hasEditLabel }: SectionTitleProps): ReactElement {
  return (
    <HStack style={styles.title}>
      <Text role="heading" isStrong style={styles.titleText}>
        {title}
      </Text>
      {hasEditLabel && <Badge label={t('change.editAccess')} />}
      {action && <TextButton {...action} />}
    </HStack>
  );
}

export function Section({
  children,
  footnote,
  ...titleProps
}: PropsWithChildren<SectionTitleProps & { footnote?: string }>): ReactElement {
  return (
    <View style={styles.section}>
      <SectionTitle {...titleProps} />
      <View style={styles.content}>
        {children}
        {footnote !== undefined && (
          <Text variant="secondary" color="textSubtle" style={styles.footnote}>
            {footnote}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The title is as tall as a touch target, which already separates it from the content above.
  section: { marginTop: -spacing.xs },
  title: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xxs },
  titleText: { flex: 1 },
  content: { gap: spacing.sm + spacing.xxs },
  footnote: { paddingHorizontal: spacing.xxs },
});
