import Asterisk from 'lucide-react-native/icons/asterisk';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock3 from 'lucide-react-native/icons/clock-3';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { Banner } from '../../../components';
import {
  FormChips,
  FormMultiSelect,
  FormOptionCards,
  FormSelect,
  FormTextField,
  GuidedForm,
  type FormStep,
} from '../../../containers';
import {
  HOUR_INTERVALS,
  MINUTE_INTERVALS,
  normalizeCron,
} from '../../../core/workers/cronSchedule';
import { getTranslator } from '../../../i18n';
import { formatDuration } from '../../../i18n/format';
import { defineFormPage, MINUTE_OPTIONS, TimeFields } from '../../shared';
import type { WorkerPageProps } from '../shared/workerQueries';
import { buildScheduleChange } from './changes';
import {
  DAY_PRESETS,
  FREQUENCY_CHOICES,
  scheduleFormSchema,
  toCron,
  toFormValues,
  type ScheduleFormValues,
} from './formValues';
import { NextRuns } from './NextRuns';
import { describeCron, formatCron, WEEKDAY_OPTIONS } from './presentation';

const t = getTranslator('workerSchedules');

const SHORTEST_MONTH_DAY_COUNT = 28;
const FREQUENCY_ICONS = {
  minutes: Timer,
  hours: Clock3,
  days: CalendarDays,
  monthly: Calendar,
  custom: Asterisk,
};
const FREQUENCY_OPTIONS = FREQUENCY_CHOICES.map(value => ({
  value,
  label: t(`frequencies.${value}.label`),
  description: t(`frequencies.${value}.description`),
  icon: FREQUENCY_ICONS[value],
}));
const DAY_OF_MONTH_OPTIONS = Array.from({ length: 31 }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

function renderTimingFields(
  control: Control<ScheduleFormValues>,
  { frequency, dayPreset, dayOfMonth }: ScheduleFormValues,
): ReactElement {
  const timeFields = <TimeFields control={control} hourName="hour" minuteName="minute" />;
  switch (frequency) {
    case 'minutes':
      return (
        <FormChips
          control={control}
          name="minuteInterval"
          label={t('form.interval')}
          options={MINUTE_INTERVALS.map(value => ({ value, label: formatDuration(value * 60) }))}
        />
      );
    case 'hours':
      return (
        <>
          <FormChips
            control={control}
            name="hourInterval"
            label={t('form.interval')}
            options={HOUR_INTERVALS.map(value => ({ value, label: formatDuration(value * 3600) }))}
          />
          <FormSelect
            control={control}
            name="minute"
            label={t('form.minutePastHour')}
            options={MINUTE_OPTIONS}
          />
        </>
      );
    case 'days':
      return (
        <>
          <FormChips
            control={control}
            name="dayPreset"
            label={t('form.days')}
            options={DAY_PRESETS.map(value => ({ value, label: t(`form.dayPresets.${value}`) }))}
          />
          {dayPreset === 'chosen' && (
            <FormMultiSelect
              control={control}
              name="weekdays"
              label={t('form.chosenDays')}
              options={WEEKDAY_OPTIONS}
            />
          )}
          {timeFields}
        </>
      );
    case 'monthly':
      return (
        <>
          <FormSelect
            control={control}
            name="dayOfMonth"
            label={t('form.dayOfMonth')}
            hint={dayOfMonth > SHORTEST_MONTH_DAY_COUNT ? t('form.shortMonthHint') : undefined}
            options={DAY_OF_MONTH_OPTIONS}
          />
          {timeFields}
        </>
      );
    case 'custom':
      return (
        <FormTextField
          control={control}
          name="expression"
          variant="code"
          keyboardType="numbers-and-punctuation"
          label={t('fields.expression')}
          hint={t('form.expressionHint')}
        />
      );
  }
}

const STEPS: FormStep<ScheduleFormValues>[] = [
  {
    question: t('form.frequencyQuestion'),
    fieldNames: ['frequency'],
    render: ({ control }) => (
      <FormOptionCards control={control} name="frequency" options={FREQUENCY_OPTIONS} />
    ),
  },
  {
    question: t('form.timeQuestion'),
    hint: t('form.timeHint'),
    fieldNames: ['weekdays', 'expression'],
    render: ({ control }, values) => (
      <>
        {renderTimingFields(control, values)}
        {normalizeCron(toCron(values)) !== null && (
          <Banner tone="accent" icon={CalendarClock} message={formatCron(toCron(values))} />
        )}
      </>
    ),
  },
];

function ScheduleForm({
  scope,
  workerName,
  cron,
}: WorkerPageProps & { cron?: string }): ReactElement {
  return (
    <GuidedForm
      title={t(cron === undefined ? 'form.newTitle' : 'edit')}
      scope={scope}
      permission="workersScripts.edit"
      isEdit={cron !== undefined}
      schema={scheduleFormSchema}
      initialValues={toFormValues(cron)}
      steps={STEPS}
      describeValues={values => describeCron(toCron(values))}
      describeEffect={values => ({
        sentence: t('form.effect', { workerName, schedule: formatCron(toCron(values)) }),
        emphasis: [workerName, formatCron(toCron(values))],
        warnings: [t('wranglerNote')],
      })}
      renderReviewDetails={values => <NextRuns cron={toCron(values)} />}
      createChanges={values =>
        toCron(values) === cron
          ? []
          : [buildScheduleChange(scope, { workerName, before: cron, after: toCron(values) })]
      }
      submitLabel={t('form.submit')}
      successMessage={t('form.saved')}
    />
  );
}

export const scheduleFormPage = defineFormPage('workerScheduleForm', ScheduleForm);
