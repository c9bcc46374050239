import type { ReactElement } from 'react';
import { z } from 'zod';

import { createRequiredTextSchema, GuidedForm } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import type { KvNamespace } from '../../../services/provider/kvNamespaces';
import { defineFormPage, locateNameError } from '../../shared';
import { createNameStep } from '../shared/formSteps';
import { buildNamespaceCreation, buildNamespaceRename } from './changes';

const t = getTranslator('kvNamespaces');
const tCommon = getTranslator('common');

const namespaceSchema = z.object({ name: createRequiredTextSchema(512) });

function KvNamespaceForm({
  scope,
  namespace,
}: {
  scope: AccountScope;
  namespace?: KvNamespace;
}): ReactElement {
  return (
    <GuidedForm
      title={t(namespace ? 'rename' : 'form.newTitle')}
      scope={scope}
      permission="workersKv.edit"
      isEdit={namespace !== undefined}
      schema={namespaceSchema}
      initialValues={{ name: namespace?.title ?? '' }}
      steps={[createNameStep(t('form.question'), t('form.nameHint'))]}
      describeValues={({ name }) => [{ label: tCommon('name'), value: name }]}
      describeEffect={({ name }) => ({
        sentence: t(namespace ? 'form.renameEffect' : 'form.createEffect', { name }),
        emphasis: [name],
      })}
      createChanges={({ name }, mergeRemoteValues) => [
        namespace
          ? buildNamespaceRename(scope, namespace, mergeRemoteValues)
          : buildNamespaceCreation(scope, name),
      ]}
      locateError={locateNameError}
      submitLabel={t('form.submit')}
      successMessage={t('form.saved')}
    />
  );
}

export const kvNamespaceFormPage = defineFormPage('kvNamespaceForm', KvNamespaceForm);
