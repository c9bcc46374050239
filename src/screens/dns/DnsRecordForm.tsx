import { CommonActions } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Screen } from '../../components';
import {
  ChangeErrorBanner,
  ConflictPage,
  DiscardGuard,
  MissingPermissionNotice,
  ReviewPage,
  ScopedChangeButton,
  StatusBanners,
  useCloseOnSuccess,
  useFormSubmission,
} from '../../containers';
import { getChangedKeys } from '../../core/change/mergeEdits';
import type { DnsRecord } from '../../core/dns/dnsRecord';
import { normalizeDnsRecord, type NormalizedDnsRecord } from '../../core/dns/normalizeDnsRecord';
import { useAppNavigation } from '../../hooks';
import { getTranslator } from '../../i18n';
import type { DnsUndoPayload } from '../../store/dns/dnsRecordUndo';
import type { DnsRoutes } from '../../types/dnsRoutes';
import type { ZoneTabProps } from '../zoneDetail/zoneTabProps';
import { buildCreateChange, buildUpdateChange } from './changes';
import { checkFormValues } from './checkFormValues';
import { NEW_RECORD_VALUES, toDraft, toFormValues } from './formValues';
import { describeEdit, describeRecord } from './presentation';
import { RecordFields } from './RecordFields';

const t = getTranslator('dns');
const tCommon = getTranslator('common');

type DetailRoute = DnsRoutes['DnsRecordForm']['detailRoute'];

interface DnsRecordFormProps extends ZoneTabProps {
  /** Absent for a new record. */
  record: DnsRecord | undefined;
  otherRecords: readonly DnsRecord[];
  detailRoute: DetailRoute;
}

/** Points the detail page at the saved record, whose id is new after a type change. */
function useDetailRouteUpdate(detailRoute: DetailRoute, result: DnsUndoPayload | undefined): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    if (detailRoute !== undefined && result?.operation === 'update') {
      navigation.dispatch({
        ...CommonActions.setParams({ recordId: result.recordId }),
        source: detailRoute.routeKey,
        target: detailRoute.navigatorKey,
      });
    }
  }, [detailRoute, navigation, result]);
}

/** One page of fields. A new record is saved from it; an edit is reviewed first. */
export function DnsRecordForm(props: DnsRecordFormProps): ReactElement {
  const { zone, scope, record, otherRecords, detailRoute } = props;
  const target = { scope, permission: 'dns.edit' } as const;
  const isEdit = record !== undefined;
  const submission = useFormSubmission<NormalizedDnsRecord, DnsUndoPayload>({
    ...target,
    isEdit,
    initialValues: normalizeDnsRecord(record ?? toDraft(NEW_RECORD_VALUES), zone.name),
    describeValues: describeRecord,
    createChanges: (values, mergeRemoteValues) => [
      record
        ? buildUpdateChange(props, record, values, mergeRemoteValues)
        : buildCreateChange(props, values),
    ],
  });
  const { state, baseValues } = submission;
  const savedValues = isEdit ? toFormValues(baseValues, zone.name) : undefined;
  const form = useForm({ defaultValues: savedValues ?? NEW_RECORD_VALUES });
  const [isReviewing, setIsReviewing] = useState(false);

  const values = form.watch();
  const check = checkFormValues(values, { zone, otherRecords, savedValues });
  const hasEdits = isEdit
    ? getChangedKeys(baseValues, check.record).length > 0
    : [values.name, values.content, values.port, values.comment].some(text => text !== '');
  const hasSucceeded = state.status === 'succeeded';
  useDetailRouteUpdate(detailRoute, hasSucceeded ? state.result : undefined);
  useCloseOnSuccess(hasSucceeded, t(isEdit ? 'form.updated' : 'form.created'));

  function handleSave(): void {
    Keyboard.dismiss();
    if (isEdit) {
      setIsReviewing(true);
    } else {
      void submission.submit(check.record);
    }
  }

  function renderPage(): ReactElement {
    if (state.status === 'conflict') {
      return (
        <ConflictPage
          conflict={state.conflict}
          describeValues={describeRecord}
          onResolve={resolvedValues => {
            form.reset(toFormValues(resolvedValues, zone.name));
            submission.reset(state.conflict.remoteValues);
          }}
        />
      );
    }
    if (isReviewing) {
      return (
        <ReviewPage
          {...target}
          isEdit
          values={check.record}
          submission={submission}
          describeEffect={editedValues => describeEdit(baseValues, editedValues)}
          submitLabel={t(
            values.type === record?.type ? 'review.submitUpdate' : 'review.submitReplace',
          )}
          onSubmit={() => void submission.submit(check.record)}
          onBack={() => {
            submission.reset();
            setIsReviewing(false);
          }}
        />
      );
    }
    return (
      // The key scrolls the page back to its top, where a failure is reported.
      <Screen
        key={String(state.status === 'failed')}
        footer={
          <ScopedChangeButton
            {...target}
            label={tCommon('save')}
            isDisabled={!hasEdits || Object.keys(check.errors).length > 0}
            isLoading={state.status === 'sending' || hasSucceeded}
            onPress={handleSave}
          />
        }
      >
        <StatusBanners />
        {state.status === 'failed' && (
          <ChangeErrorBanner error={state.error} permission={state.permission} />
        )}
        <RecordFields zone={zone} values={values} check={check} />
        <MissingPermissionNotice {...target} />
      </Screen>
    );
  }

  return (
    <FormProvider {...form}>
      {renderPage()}
      <DiscardGuard
        isActive={hasEdits && !hasSucceeded}
        isRemovalBlocked={state.status === 'sending'}
      />
    </FormProvider>
  );
}
