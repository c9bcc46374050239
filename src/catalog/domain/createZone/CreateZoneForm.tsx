import type { ReactElement } from 'react';
import { z } from 'zod';

import {
  createNormalizedTextSchema,
  FormTextField,
  GuidedForm,
  type FormChange,
} from '../../../containers';
import { formatHostname } from '../../../core/network/hostname';
import type { AccountScope } from '../../../core/scope/providerScope';
import { parseZoneName } from '../../../core/zone/parseZoneName';
import type { Zone } from '../../../core/zone/zone';
import { useAccountZones } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { createZone } from '../../../services/provider/zoneLifecycle';
import { inventoryQuery } from '../../../store/zones/inventoryQuery';
import { defineFormPage } from '../../shared';
import { ZoneSetupSteps } from './ZoneSetup';

const t = getTranslator('createZone');

function CreateZoneForm({ scope }: { scope: AccountScope }): ReactElement {
  const zones = useAccountZones(scope);
  const schema = z.object({
    name: createNormalizedTextSchema(parseZoneName, t('form.invalid')).refine(
      name => zones.every(zone => zone.name !== name),
      t('form.duplicate'),
    ),
  });
  return (
    <GuidedForm
      title={t('title')}
      scope={scope}
      permission="zone.edit"
      schema={schema}
      initialValues={{ name: '' }}
      steps={[
        {
          question: t('form.question'),
          fieldNames: ['name'],
          render: ({ control }) => (
            <FormTextField
              control={control}
              name="name"
              keyboardType="url"
              label={t('form.name')}
              hint={t('form.hint')}
            />
          ),
        },
      ]}
      describeValues={({ name }) => [{ label: t('form.name'), value: formatHostname(name) }]}
      describeEffect={({ name }) => ({
        sentence: t('form.effect', { zoneName: formatHostname(name) }),
        emphasis: [formatHostname(name)],
      })}
      createChanges={({ name }): FormChange<Zone>[] => [
        {
          summary: t('form.activity', { zoneName: formatHostname(name) }),
          invalidates: [inventoryQuery],
          sendRequest: client => createZone(client, scope.accountId, name),
        },
      ]}
      locateError={({ kind }) => (kind === 'rejected' ? { fieldName: 'name' } : undefined)}
      submitLabel={t('add')}
      successMessage={t('form.done')}
      renderResult={zone => <ZoneSetupSteps scope={{ ...scope, zoneId: zone.id }} zone={zone} />}
    />
  );
}

export const createZoneFormPage = defineFormPage('createZoneForm', CreateZoneForm);
