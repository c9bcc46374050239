import type { ReactElement } from 'react';
import { z } from 'zod';

import { FormTextField, GuidedForm, type FormChange } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import { createEmailDestination } from '../../../services/provider/emailRouting';
import { createEmailAddressSchema, defineFormPage } from '../../shared';
import { destinationsQuery } from './queries';

const t = getTranslator('emailRouting');

const schema = z.object({ email: createEmailAddressSchema(t('destinations.invalid')) });

function DestinationForm({ scope }: { scope: AccountScope }): ReactElement {
  return (
    <GuidedForm
      title={t('destinations.add')}
      scope={scope}
      permission="emailRoutingAddresses.edit"
      schema={schema}
      initialValues={{ email: '' }}
      steps={[
        {
          question: t('destinations.question'),
          fieldNames: ['email'],
          render: ({ control }) => (
            <FormTextField
              control={control}
              name="email"
              keyboardType="email-address"
              label={t('destinations.email')}
            />
          ),
        },
      ]}
      describeValues={({ email }) => [{ label: t('destinations.email'), value: email }]}
      describeEffect={({ email }) => ({
        sentence: t('destinations.effect', { email }),
        emphasis: [email],
      })}
      createChanges={({ email }): FormChange[] => [
        {
          summary: t('destinations.activity', { email }),
          invalidates: [destinationsQuery],
          sendRequest: client => createEmailDestination(client, scope.accountId, email),
        },
      ]}
      locateError={({ kind }) => (kind === 'rejected' ? { fieldName: 'email' } : undefined)}
      submitLabel={t('destinations.submit')}
      successMessage={t('destinations.done')}
    />
  );
}

export const destinationFormPage = defineFormPage('emailDestinationForm', DestinationForm);
