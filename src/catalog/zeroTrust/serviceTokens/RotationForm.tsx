import { secondsInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { z } from 'zod';

import type { Option } from '../../../components';
import { FormOptionCards, GuidedForm } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useServices } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatDuration } from '../../../i18n/format';
import type { ServiceToken } from '../../../services/provider/serviceTokens';
import { defineFormPage } from '../../shared';
import { buildRotateChange } from './changes';
import { IssuedCredentials } from './IssuedCredentials';
import { isLeaked } from './presentation';

const t = getTranslator('serviceTokens');

const DEFAULT_GRACE_HOURS = 24;
const GRACE_HOURS = [1, DEFAULT_GRACE_HOURS, 168];

const rotationFormSchema = z.object({ graceHours: z.number() });

function formatGracePeriod(graceHours: number): string {
  return graceHours === 0
    ? t('rotate.now')
    : t('rotate.later', { duration: formatDuration(graceHours * secondsInHour) });
}

function RotationForm({
  scope,
  token,
}: {
  scope: AccountScope;
  token: ServiceToken;
}): ReactElement {
  const { clock } = useServices();
  // The provider discards a leaked secret at once.
  const hasGracePeriod = !isLeaked(token);
  const options: Option<number>[] = [
    { value: 0, label: formatGracePeriod(0), description: t('rotate.nowHint') },
    ...GRACE_HOURS.map(value => ({
      value,
      label: formatGracePeriod(value),
      description: t(hasGracePeriod ? 'rotate.laterHint' : 'rotate.leakedHint'),
      isDisabled: !hasGracePeriod,
    })),
  ];
  return (
    <GuidedForm
      title={t('rotate.action')}
      scope={scope}
      permission="accessServiceTokens.edit"
      schema={rotationFormSchema}
      initialValues={{ graceHours: hasGracePeriod ? DEFAULT_GRACE_HOURS : 0 }}
      steps={[
        {
          question: t('rotate.question'),
          fieldNames: ['graceHours'],
          render: ({ control }) => (
            <FormOptionCards control={control} name="graceHours" options={options} />
          ),
        },
      ]}
      describeValues={({ graceHours }) => [
        { label: t('rotate.oldSecret'), value: formatGracePeriod(graceHours) },
      ]}
      describeEffect={({ graceHours }) => ({
        sentence: t('rotate.effect', { name: token.name }),
        emphasis: [token.name],
        warnings: [graceHours === 0 && t('rotate.warning')],
        isDestructive: true,
      })}
      createChanges={({ graceHours }) => [buildRotateChange(scope, token, graceHours, clock)]}
      submitLabel={t('rotate.action')}
      successMessage={t('rotate.done')}
      renderResult={issuedToken => <IssuedCredentials token={issuedToken} />}
    />
  );
}

export const rotationFormPage = defineFormPage('serviceTokenRotationForm', RotationForm);
