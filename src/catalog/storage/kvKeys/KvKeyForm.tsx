import Calendar from 'lucide-react-native/icons/calendar';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { ModalFrame, Screen, type Option } from '../../../components';
import {
  FormChips,
  FormOptionCards,
  FormTextField,
  GuidedForm,
  QueryFallback,
  type FormStep,
} from '../../../containers';
import { isJsonText } from '../../../core/kv/kvValue';
import { useAppNavigation, useProviderQuery, useServices } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatDateTime } from '../../../i18n/format';
import type { KvEntry } from '../../../services/provider/kvKeys';
import { defineFormPage, locateNameError } from '../../shared';
import type { KvNamespacePageProps } from '../kvNamespaces/KvNamespacePicker';
import { buildKeyCreation, buildKeyUpdate } from './changes';
import {
  createKeySchema,
  describeKeyValues,
  EMPTY_KEY_VALUES,
  toFormValues,
  toKvExpiry,
  TTL_UNITS,
  type KeyFormValues,
} from './formValues';
import { kvEntryQuery } from './queries';

const t = getTranslator('kvKeys');

const MIN_TTL_MS = 60_000;

function createValueStep(isNew: boolean): FormStep<KeyFormValues> {
  return {
    question: t('form.valueQuestion'),
    fieldNames: ['name', 'text', 'metadataText'],
    render: ({ control }) => (
      <>
        {isNew && (
          <FormTextField
            control={control}
            name="name"
            variant="code"
            label={t('fields.key')}
            hint={t('form.nameHint')}
          />
        )}
        <FormTextField
          control={control}
          name="text"
          variant="code"
          multiline
          label={t('fields.value')}
        />
        <FormTextField
          control={control}
          name="metadataText"
          variant="code"
          label={t('fields.metadata')}
          hint={t('form.metadataHint')}
        />
      </>
    ),
  };
}

function getExpiryOptions(expiration: number | undefined): Option[] {
  const options: Option[] = [
    {
      value: 'never',
      label: t('form.expiryModes.never'),
      description: t('form.neverHint'),
      icon: InfinityIcon,
    },
    {
      value: 'after',
      label: t('form.expiryModes.after'),
      description: t('form.afterHint'),
      icon: Timer,
    },
  ];
  return expiration === undefined
    ? options
    : [
        {
          value: 'keep',
          label: t('form.expiryModes.keep'),
          description: formatDateTime(expiration * 1000),
          icon: Calendar,
        },
        ...options,
      ];
}

const expiryStep: FormStep<KeyFormValues> = {
  question: t('form.expiryQuestion'),
  fieldNames: ['expiryMode', 'ttlAmount'],
  render: ({ control }, { expiryMode, expiration }) => (
    <>
      <FormOptionCards control={control} name="expiryMode" options={getExpiryOptions(expiration)} />
      {expiryMode === 'after' && (
        <>
          <FormTextField
            control={control}
            name="ttlAmount"
            keyboardType="number-pad"
            label={t('form.amount')}
          />
          <FormChips
            control={control}
            name="ttlUnit"
            label={t('form.unit')}
            options={TTL_UNITS.map(value => ({ value, label: t(`form.units.${value}`) }))}
          />
        </>
      )}
    </>
  ),
};

function KvEntryForm({
  entry,
  ...parent
}: KvNamespacePageProps & { entry?: KvEntry }): ReactElement {
  const { clock } = useServices();
  const isNew = entry === undefined;
  const namespaceName = parent.namespace.title;
  return (
    <GuidedForm
      title={t(isNew ? 'form.newTitle' : 'edit')}
      scope={parent.scope}
      permission="workersKv.edit"
      isEdit={!isNew}
      schema={createKeySchema(isNew)}
      initialValues={isNew ? EMPTY_KEY_VALUES : toFormValues(entry)}
      steps={[{ ...createValueStep(isNew), hint: entry?.name }, expiryStep]}
      describeValues={describeKeyValues}
      describeEffect={({ name, text }) => ({
        sentence: t(isNew ? 'form.createEffect' : 'form.updateEffect', { name, namespaceName }),
        emphasis: [name, namespaceName],
        warnings: [/^\s*[{[]/.test(text) && !isJsonText(text) && t('form.jsonWarning')],
      })}
      createChanges={(values, mergeRemoteValues) => [
        isNew
          ? buildKeyCreation(parent, values)
          : buildKeyUpdate(parent, entry.name, mergeRemoteValues),
      ]}
      locateError={(error, values) => {
        const { expiration = Infinity } = toKvExpiry(values);
        const expiresTooSoon =
          error.kind === 'rejected' && expiration * 1000 < clock.getTime() + MIN_TTL_MS;
        return expiresTooSoon
          ? { fieldName: 'expiryMode', message: t('form.expiresTooSoon') }
          : locateNameError(error);
      }}
      submitLabel={t('form.submit')}
      successMessage={t('form.saved')}
    />
  );
}

// A value must not become a route parameter, so the form reads it by name.
function KvKeyForm({
  keyName,
  ...parent
}: KvNamespacePageProps & { keyName?: string }): ReactElement {
  const navigation = useAppNavigation();
  const query = useProviderQuery(
    kvEntryQuery,
    keyName === undefined ? null : { ...parent.scope, namespaceId: parent.namespace.id, keyName },
  );
  if (keyName !== undefined && query.data === undefined) {
    return (
      <ModalFrame title={t('edit')} onClose={() => navigation.goBack()}>
        <Screen>
          <QueryFallback query={query} />
        </Screen>
      </ModalFrame>
    );
  }
  return <KvEntryForm {...parent} entry={query.data} />;
}

export const kvKeyFormPage = defineFormPage('kvKeyForm', KvKeyForm);
