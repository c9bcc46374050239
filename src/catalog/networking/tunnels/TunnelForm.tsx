import type { ReactElement } from 'react';
import { z } from 'zod';

import { createRequiredTextSchema, FormTextField, GuidedForm } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import type { Tunnel } from '../../../services/provider/tunnels';
import { defineFormPage } from '../../shared';
import { buildCreateChange, buildRenameChange } from './changes';
import { ConnectorSetup } from './ConnectorSetup';

const t = getTranslator('tunnels');
const tCommon = getTranslator('common');

const tunnelFormSchema = z.object({ name: createRequiredTextSchema(255) });

function TunnelForm({ scope, tunnel }: { scope: AccountScope; tunnel?: Tunnel }): ReactElement {
  return (
    <GuidedForm
      title={t(tunnel ? 'form.renameTitle' : 'form.newTitle')}
      scope={scope}
      permission="tunnel.edit"
      isEdit={tunnel !== undefined}
      schema={tunnelFormSchema}
      initialValues={{ name: tunnel?.name ?? '' }}
      steps={[
        {
          question: t('form.question'),
          fieldNames: ['name'],
          render: ({ control }) => (
            <FormTextField
              control={control}
              name="name"
              label={tCommon('name')}
              hint={t('form.hint')}
            />
          ),
        },
      ]}
      describeValues={({ name }) => [{ label: tCommon('name'), value: name }]}
      describeEffect={({ name }) => ({
        sentence: t(tunnel ? 'form.renameEffect' : 'form.createEffect', { name }),
        emphasis: [name],
      })}
      createChanges={({ name }, mergeRemoteValues) => [
        tunnel
          ? buildRenameChange(scope, tunnel, mergeRemoteValues)
          : buildCreateChange(scope, name),
      ]}
      locateError={({ httpStatus }) =>
        httpStatus === 409 ? { fieldName: 'name', message: t('form.duplicate') } : undefined
      }
      submitLabel={t(tunnel ? 'form.renameTitle' : 'add')}
      successMessage={t(tunnel ? 'form.renamed' : 'form.created')}
      renderResult={
        tunnel ? undefined : created => <ConnectorSetup scope={scope} tunnel={created} />
      }
    />
  );
}

export const tunnelFormPage = defineFormPage('tunnelForm', TunnelForm);
