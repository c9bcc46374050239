import type { ReactElement } from 'react';

import { FormTextField, GuidedForm, type FormEffect, type FormStep } from '../../../containers';
import { isHostnameInZone } from '../../../core/network/hostname';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { useZone } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatNumber } from '../../../i18n/format';
import type { WaitingRoom } from '../../../services/provider/waitingRooms';
import { AddressAndNameFields, defineFormPage, locateErrorByPointer } from '../../shared';
import { buildCreateChange, buildUpdateChange } from './changes';
import {
  createNewRoomValues,
  createRoomFormSchema,
  toFormValues,
  toRoomInput,
  type RoomFormValues,
} from './formValues';
import { describeRoom } from './presentation';

const t = getTranslator('waitingRooms');

const FIELD_NAMES_BY_POINTER: Partial<Record<string, keyof RoomFormValues>> = {
  '/name': 'name',
  '/host': 'address',
  '/path': 'address',
  '/total_active_users': 'maxActiveCount',
  '/new_users_per_minute': 'admissionsPerMinute',
  '/session_duration': 'sessionMinutes',
};

const pageStep: FormStep<RoomFormValues> = {
  question: t('form.pageQuestion'),
  fieldNames: ['address', 'name', 'description'],
  render: () => (
    <AddressAndNameFields
      addressLabel={t('fields.address')}
      addressHint={t('form.addressHint')}
      nameHint={t('form.nameHint')}
      descriptionLabel={t('fields.description')}
    />
  ),
};

const limitsStep: FormStep<RoomFormValues> = {
  question: t('form.limitsQuestion'),
  hint: t('form.limitsHint'),
  fieldNames: ['maxActiveCount', 'admissionsPerMinute', 'sessionMinutes'],
  render: ({ control }) => (
    <>
      {(['maxActiveCount', 'admissionsPerMinute'] as const).map(name => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          keyboardType="number-pad"
          label={t(`fields.${name}`)}
          hint={t('form.minimumHint')}
        />
      ))}
      <FormTextField
        control={control}
        name="sessionMinutes"
        keyboardType="number-pad"
        label={t('fields.sessionMinutes')}
        suffix={t('form.minutes')}
        hint={t('form.sessionHint')}
      />
    </>
  ),
};

function describeEffect(values: RoomFormValues, zoneName: string): FormEffect {
  const { address } = values;
  const input = toRoomInput(values);
  const maxActiveCount = formatNumber(input.total_active_users);
  const admissionsPerMinute = formatNumber(input.new_users_per_minute);
  return {
    sentence: t('form.effect', { address, maxActiveCount, admissionsPerMinute }),
    emphasis: [address, maxActiveCount, admissionsPerMinute],
    warnings: [
      !isHostnameInZone(input.host, zoneName) && t('form.foreignHostWarning', { zoneName }),
    ],
  };
}

function WaitingRoomForm({ scope, room }: { scope: ZoneScope; room?: WaitingRoom }): ReactElement {
  const zoneName = useZone(scope)?.name ?? '';
  return (
    <GuidedForm
      title={t(room ? 'edit' : 'form.newTitle')}
      scope={scope}
      permission="waitingRoom.edit"
      isEdit={room !== undefined}
      schema={createRoomFormSchema(zoneName)}
      initialValues={room ? toFormValues(room) : createNewRoomValues(zoneName)}
      steps={[pageStep, limitsStep]}
      describeValues={describeRoom}
      describeEffect={values => describeEffect(values, zoneName)}
      createChanges={(values, mergeRemoteValues) => [
        room ? buildUpdateChange(scope, room, mergeRemoteValues) : buildCreateChange(scope, values),
      ]}
      locateError={error => locateErrorByPointer(error, FIELD_NAMES_BY_POINTER)}
      submitLabel={t('form.submit')}
      successMessage={t('form.saved')}
    />
  );
}

export const waitingRoomFormPage = defineFormPage('waitingRoomForm', WaitingRoomForm);
