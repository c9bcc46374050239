import { z } from 'zod';

import { createOptionalTextSchema } from '../../containers';
import { MAX_CONNECTION_LABEL_LENGTH } from '../../core/connection/connection';
import { getTranslator } from '../../i18n';
import { formatError } from '../../i18n/describeError';
import type { UnusableToken } from '../../store/connections/inspectToken';

const t = getTranslator('connect');

export const connectionLabelSchema = createOptionalTextSchema(MAX_CONNECTION_LABEL_LENGTH).min(
  1,
  t('labelRequired'),
);
export const tokenSchema = z.string().trim().min(1, t('tokenRequired'));

export function describeUnusableToken(inspection: UnusableToken): string {
  switch (inspection.status) {
    case 'failed':
      return formatError(inspection.error);
    case 'alreadyConnected':
      return t('failure.alreadyConnected', { connectionLabel: inspection.connectionLabel });
    default:
      return t(`failure.${inspection.status}`);
  }
}
