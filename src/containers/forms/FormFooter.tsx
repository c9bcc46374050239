import type { PropsWithChildren, ReactElement } from 'react';

import { Button, HStack, VStack } from '../../components';
import { getTranslator } from '../../i18n';

const t = getTranslator('common');

interface FormFooterProps {
  onBack?: () => void;
  isBackDisabled?: boolean;
}

/** The main button of a form page, with Back before it. */
export function FormFooter({
  onBack,
  isBackDisabled,
  children,
}: PropsWithChildren<FormFooterProps>): ReactElement {
  return (
    <HStack align="flex-start">
      {onBack && (
        <Button
          label={t('back')}
          variant="secondary"
          isDisabled={isBackDisabled}
          onPress={onBack}
        />
      )}
      <VStack isFlexible>{children}</VStack>
    </HStack>
  );
}
