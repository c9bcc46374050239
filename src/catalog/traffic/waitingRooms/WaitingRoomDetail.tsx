import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import { ChangeSection } from '../../../containers';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { useCopyToClipboard, useProviderQuery, useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import {
  ConfirmationRow,
  definePage,
  DeleteResourceRow,
  ResourceDetail,
  useOpenPage,
} from '../../shared';
import {
  buildDeleteConfirmation,
  buildQueueAllConfirmation,
  buildSuspensionConfirmation,
} from './changes';
import { toFormValues } from './formValues';
import { describeLimits, describeStatus, formatQueueingMethod } from './presentation';
import { queueStatusQuery, waitingRoomsQuery } from './queries';
import { QueueSection } from './QueueSection';
import { waitingRoomFormPage } from './WaitingRoomForm';

const t = getTranslator('waitingRooms');

function WaitingRoomDetail({ scope, roomId }: { scope: ZoneScope; roomId: string }): ReactElement {
  const openPage = useOpenPage();
  const copyToClipboard = useCopyToClipboard();
  const queueQuery = useProviderQuery(queueStatusQuery, { ...scope, roomId });
  useScreenTitle(t('detailTitle'));
  return (
    <ResourceDetail
      scope={scope}
      query={useProviderQuery(waitingRoomsQuery, scope)}
      otherQueries={[queueQuery]}
      selectResource={rooms => rooms.find(room => room.id === roomId)}
      getMainAction={room => ({
        label: t('edit'),
        permission: 'waitingRoom.edit',
        onPress: () => openPage(waitingRoomFormPage, { scope, room }),
      })}
    >
      {room => {
        const status = describeStatus(room, queueQuery.data);
        const values = toFormValues(room);
        return (
          <>
            <ResourceHeading
              icon={Hourglass}
              title={room.name}
              status={status}
              caption={values.description}
              explanation={status.explanation}
            />
            {!room.suspended && <QueueSection room={room} query={queueQuery} />}
            <Section title={t('settings')}>
              <RowGroup>
                <ValueRow
                  label={t('fields.address')}
                  value={values.address}
                  isMonospace
                  onCopy={copyToClipboard}
                />
                {describeLimits(values).map(field => (
                  <ValueRow key={field.label} {...field} />
                ))}
                <ValueRow label={t('fields.order')} value={formatQueueingMethod(room)} />
              </RowGroup>
            </Section>
            <ChangeSection>
              {(!room.suspended || room.queue_all) && (
                <ConfirmationRow confirmation={buildQueueAllConfirmation(scope, room)} />
              )}
              <ConfirmationRow confirmation={buildSuspensionConfirmation(scope, room)} />
              <DeleteResourceRow {...buildDeleteConfirmation(scope, room)} />
            </ChangeSection>
          </>
        );
      }}
    </ResourceDetail>
  );
}

export const waitingRoomDetailPage = definePage('waitingRoomDetail', WaitingRoomDetail);
