import SearchX from 'lucide-react-native/icons/search-x';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getTranslator } from '../../i18n';
import { sizes, type Tone } from '../../theme';
import { Button, type ButtonProps } from '../atoms/Button';
import type { LucideIcon } from '../atoms/Icon';
import { IconTile } from '../atoms/IconTile';
import { VStack } from '../atoms/Stack';
import { Text } from '../atoms/Text';

const t = getTranslator('common');

export interface MessageStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** Takes the place of content that is empty, missing or failed, and offers the next action. */
export function MessageState({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: PropsWithChildren<MessageStateProps>): ReactElement {
  return (
    <VStack gap="card" align="center" justify="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size="hero" />
      <VStack gap="sm" style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        )}
      </VStack>
      <VStack gap="xs" align="center">
        {action && <Button {...action} />}
        {children}
      </VStack>
    </VStack>
  );
}

/** With an empty `searchText`, it reports that the filters match nothing. */
export function NoMatchState({
  searchText,
  onClear,
}: {
  searchText: string;
  onClear: () => void;
}): ReactElement {
  const hasSearchText = searchText.trim() !== '';
  return (
    <MessageState
      icon={SearchX}
      tone="neutral"
      title={
        hasSearchText
          ? t('search.noMatch', { searchText: searchText.trim() })
          : t('search.noFilterMatch')
      }
      message={hasSearchText ? t('search.noMatchHint') : undefined}
      action={{
        label: t(hasSearchText ? 'search.clear' : 'search.clearFilters'),
        variant: 'secondary',
        onPress: onClear,
      }}
    />
  );
}

export function NotFoundState(): ReactElement {
  return (
    <MessageState
      icon={SearchX}
      tone="neutral"
      title={t('notFound.title')}
      message={t('notFound.message')}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: sizes.input },
  texts: { width: '100%', maxWidth: sizes.listPane },
});
