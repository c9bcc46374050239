import type { ReactElement } from 'react';
import { z } from 'zod';

import { GuidedForm, type FormStep } from '../../../containers';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import type { ZoneSetting } from '../../../services/provider/zoneSettings';
import { defineFormPage, type WorkspacePage } from '../workspacePage';
import { SettingField } from './SettingField';
import {
  formatEdits,
  formatSettingValue,
  type SettingDefinition,
  type SettingEdit,
  type SettingGroup,
  type SettingSection,
  type SettingValues,
} from './settingGroup';

const t = getTranslator('settingGroups');

/** A step with more options than this uses pickers in place of cards, so that it stays short. */
const MAX_OPTION_CARD_COUNT = 5;

export interface SettingFormProps {
  scope: ZoneScope;
  /** The settings that have loaded. The form omits the others. */
  initialStates: ZoneSetting[];
}

function createStep(
  { question, settings }: SettingSection,
  initialStates: ZoneSetting[],
): FormStep<SettingValues> {
  const fields = settings.flatMap(setting => {
    const initialState = initialStates.find(({ id }) => id === setting.id);
    return initialState ? { setting, initialState } : [];
  });
  const isCompact =
    fields.flatMap(({ setting }) => setting.options ?? []).length > MAX_OPTION_CARD_COUNT;
  const getActiveFields = (values: SettingValues): typeof fields =>
    fields.filter(({ setting }) => !setting.getInactiveReason?.(values));
  return {
    question,
    fieldNames: fields.map(({ setting }) => setting.id),
    isRelevant: values => getActiveFields(values).length > 0,
    render: ({ control }, values) =>
      getActiveFields(values).map(field => (
        <SettingField key={field.setting.id} control={control} isCompact={isCompact} {...field} />
      )),
  };
}

function getEdits(
  settings: SettingDefinition[],
  baseValues: SettingValues,
  values: SettingValues,
): SettingEdit[] {
  return settings
    .map(setting => ({ setting, before: baseValues[setting.id], after: values[setting.id] }))
    .filter(({ before, after }) => before !== after);
}

function SettingGroupForm({
  group,
  scope,
  initialStates,
}: SettingFormProps & { group: SettingGroup }): ReactElement {
  const initialValues = Object.fromEntries(initialStates.map(({ id, value }) => [id, value]));
  const settings = group.sections
    .flatMap(section => section.settings)
    .filter(({ id }) => id in initialValues);

  function discardHiddenEdits(values: SettingValues): SettingValues {
    return Object.fromEntries(
      settings.map(({ id, getInactiveReason }) => [
        id,
        getInactiveReason?.(values) ? initialValues[id] : values[id],
      ]),
    );
  }

  return (
    <GuidedForm
      title={t('formTitle')}
      scope={scope}
      permission={group.editPermission}
      isEdit
      schema={z.record(z.string(), z.unknown()).overwrite(discardHiddenEdits)}
      initialValues={initialValues}
      steps={group.sections.map(section => createStep(section, initialStates))}
      describeValues={values =>
        settings.map(setting => ({
          label: setting.label,
          value: formatSettingValue(setting, values[setting.id]),
        }))
      }
      describeEffect={values => {
        const edits = getEdits(settings, initialValues, values);
        return {
          sentence: t('edits.sentence', { edits: formatEdits(edits) }),
          emphasis: edits.map(({ setting }) => setting.label),
          warnings: [
            ...new Set(edits.map(({ setting, after }) => setting.getWarning?.(after) ?? false)),
          ],
        };
      }}
      createChanges={(values, mergeRemoteValues, baseValues) =>
        group.createChanges(scope, getEdits(settings, baseValues, values), mergeRemoteValues)
      }
      submitLabel={t('save')}
      successMessage={t('saved')}
    />
  );
}

export function defineSettingFormPage(
  name: string,
  group: SettingGroup,
): WorkspacePage<SettingFormProps> {
  return defineFormPage(name, props => <SettingGroupForm group={group} {...props} />);
}
