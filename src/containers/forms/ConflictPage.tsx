import type { ReactElement } from 'react';

import { Banner, Button, RowGroup, Screen, Section, ValueRow } from '../../components';
import { diffFieldValues, type FieldValue } from '../../core/change/fieldChanges';
import { getTranslator } from '../../i18n';
import type { FormConflict } from './useFormSubmission';

const t = getTranslator('forms');

interface ConflictPageProps<Values> {
  conflict: FormConflict<Values>;
  describeValues: (values: Values) => FieldValue[];
  /** Receives the values to review again. */
  onResolve: (values: Values) => void;
}

export function ConflictPage<Values>({
  conflict: { preferringEdits, preferringRemote },
  describeValues,
  onResolve,
}: ConflictPageProps<Values>): ReactElement {
  return (
    <Screen
      footer={
        <>
          <Button label={t('conflict.keepEdits')} onPress={() => onResolve(preferringEdits)} />
          <Button
            label={t('conflict.keepRemote')}
            variant="secondary"
            onPress={() => onResolve(preferringRemote)}
          />
        </>
      }
    >
      <Banner isAlert tone="warning" title={t('conflict.title')} message={t('conflict.message')} />
      {diffFieldValues(describeValues(preferringRemote), describeValues(preferringEdits)).map(
        ({ label, before, after }) => (
          <Section key={label} title={label}>
            <RowGroup>
              <ValueRow label={t('conflict.remoteValue')} value={before} />
              <ValueRow label={t('conflict.editedValue')} value={after} />
            </RowGroup>
          </Section>
        ),
      )}
    </Screen>
  );
}
