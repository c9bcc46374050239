import Bookmark from 'lucide-react-native/icons/bookmark';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';

import { RowGroup, Section, ValueRow, type Option } from '../../../components';
import {
  FormOptionCards,
  FormSelect,
  FormTextField,
  GuidedForm,
  type FormStep,
} from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useCopyToClipboard, useServices } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import type { D1Database } from '../../../services/provider/d1Databases';
import { defineFormPage, TimeFields } from '../../shared';
import { buildDatabaseRestore } from './changes';
import {
  createRestoreSchema,
  formatRestorePoint,
  getInitialRestoreValues,
  getRestoreDayOptions,
  toRestorePoint,
  type RestoreValues,
} from './restoreValues';

const t = getTranslator('d1Databases');

const MODE_OPTIONS: Option[] = [
  {
    value: 'time',
    label: t('restore.modes.time'),
    description: t('restore.modes.timeHint'),
    icon: History,
  },
  {
    value: 'bookmark',
    label: t('restore.modes.bookmark'),
    description: t('restore.modes.bookmarkHint'),
    icon: Bookmark,
  },
];

function D1RestoreForm({
  scope,
  database,
}: {
  scope: AccountScope;
  database: D1Database;
}): ReactElement {
  const { clock } = useServices();
  const copyToClipboard = useCopyToClipboard();
  const { name } = database;
  const step: FormStep<RestoreValues> = {
    question: t('restore.question'),
    fieldNames: ['day', 'hour', 'bookmark'],
    render: ({ control }, { mode }) => (
      <>
        <FormOptionCards control={control} name="mode" options={MODE_OPTIONS} />
        {mode === 'time' ? (
          <>
            <FormSelect
              control={control}
              name="day"
              label={t('restore.day')}
              hint={t('restore.dayHint')}
              options={getRestoreDayOptions(clock.getTime())}
            />
            <TimeFields control={control} hourName="hour" minuteName="minute" />
          </>
        ) : (
          <FormTextField
            control={control}
            name="bookmark"
            variant="code"
            label={t('fields.bookmark')}
          />
        )}
      </>
    ),
  };

  return (
    <GuidedForm
      title={t('restore.action')}
      scope={scope}
      permission="d1.edit"
      schema={createRestoreSchema(() => clock.getTime())}
      initialValues={getInitialRestoreValues(clock.getTime())}
      steps={[step]}
      describeValues={values => [
        { label: t('fields.restorePoint'), value: formatRestorePoint(values) },
      ]}
      describeEffect={values => ({
        sentence: t('restore.effect', { name, point: formatRestorePoint(values) }),
        emphasis: [name, formatRestorePoint(values)],
        warnings: [t('restore.warning')],
        isDestructive: true,
        typedName: name,
      })}
      createChanges={values => [buildDatabaseRestore(scope, database, toRestorePoint(values))]}
      locateError={({ kind, message = '' }, { mode }) =>
        kind === 'rejected' && /timestamp|bookmark/i.test(message)
          ? { fieldName: mode === 'time' ? 'day' : 'bookmark' }
          : undefined
      }
      submitLabel={t('restore.action')}
      successMessage={t('restore.done')}
      renderResult={({ previous_bookmark }) => (
        <Section title={t('restore.undoTitle')} footnote={t('restore.undoHint')}>
          <RowGroup>
            <ValueRow
              label={t('restore.previousBookmark')}
              value={previous_bookmark}
              isMonospace
              onCopy={copyToClipboard}
            />
          </RowGroup>
        </Section>
      )}
    />
  );
}

export const d1RestoreFormPage = defineFormPage('d1RestoreForm', D1RestoreForm);
