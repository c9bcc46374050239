import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { TextButton } from '../../components';
import { FormTextField } from '../../containers';
import { normalizeToken } from '../../core/token/normalizeToken';
import { useServices, useToast } from '../../hooks';
import { getTranslator } from '../../i18n';

const t = getTranslator('connect');
const tCommon = getTranslator('common');

/** The masked `token` field of the surrounding form. */
export function TokenField({ onSubmit }: { onSubmit: () => void }): ReactElement {
  const { clipboard } = useServices();
  const showToast = useToast();
  const { control, setValue } = useFormContext<{ token: string }>();

  async function pasteToken(): Promise<void> {
    const token = normalizeToken(await clipboard.getText());
    if (token === '') {
      showToast(t('clipboardEmpty'), 'failure');
    } else {
      setValue('token', token, { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <FormTextField
      control={control}
      name="token"
      variant="secret"
      label={t('token')}
      returnKeyType="go"
      onSubmitEditing={onSubmit}
      trailing={<TextButton label={tCommon('paste')} onPress={() => void pasteToken()} />}
    />
  );
}
