import AppWindow from 'lucide-react-native/icons/app-window';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { FormOptionCards, GuidedForm } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import { revokeUserSessions, type AccessUser } from '../../../services/provider/accessUsers';
import { defineFormPage } from '../../shared';
import { deviceQuery, devicesQuery } from '../devices/queries';
import { formatUser } from './presentation';
import { accessUsersQuery, userSessionsQuery } from './queries';

const t = getTranslator('accessUsers');

const EXTENTS = ['apps', 'devices'] as const;
const EXTENT_OPTIONS = EXTENTS.map(value => ({
  value,
  label: t(`revoke.${value}.label`),
  description: t(`revoke.${value}.description`),
  icon: value === 'apps' ? AppWindow : MonitorSmartphone,
}));

const revocationFormSchema = z.object({ extent: z.enum(EXTENTS) });

function RevocationForm({ scope, user }: { scope: AccountScope; user: AccessUser }): ReactElement {
  const email = formatUser(user);
  return (
    <GuidedForm
      title={t('revoke.action')}
      scope={scope}
      permission="accessOrganizations.edit"
      schema={revocationFormSchema}
      initialValues={{ extent: 'apps' }}
      steps={[
        {
          question: t('revoke.question'),
          hint: email,
          fieldNames: ['extent'],
          render: ({ control }) => (
            <FormOptionCards control={control} name="extent" options={EXTENT_OPTIONS} />
          ),
        },
      ]}
      describeValues={({ extent }) => [
        { label: t('revoke.extent'), value: t(`revoke.${extent}.label`) },
      ]}
      describeEffect={({ extent }) => ({
        sentence: t(`revoke.${extent}.effect`, { email }),
        emphasis: [email],
        warnings: [t('revoke.warning')],
        isDestructive: true,
      })}
      createChanges={({ extent }) => [
        {
          summary: t('revoke.activity', { email }),
          invalidates: [accessUsersQuery, userSessionsQuery, devicesQuery, deviceQuery],
          sendRequest: client =>
            revokeUserSessions(client, scope.accountId, user.id, extent === 'devices'),
        },
      ]}
      submitLabel={t('revoke.action')}
      successMessage={t('revoke.done')}
    />
  );
}

export const revocationFormPage = defineFormPage('accessUserRevocationForm', RevocationForm);
