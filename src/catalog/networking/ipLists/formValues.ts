import { z } from 'zod';

import { createNormalizedTextSchema, createOptionalTextSchema } from '../../../containers';
import {
  MAX_ENTRY_COUNT,
  parseIpList,
  type IpListEntry,
  type ParsedIpList,
} from '../../../core/ipList/parseIpList';
import { removeInvisibleCharacters } from '../../../core/text/invisibleCharacters';
import { getTranslator } from '../../../i18n';
import { formatNumber } from '../../../i18n/format';
import type { IpListItem } from '../../../services/provider/ipLists';
import { formatDiagnostics } from './presentation';

const t = getTranslator('ipLists');

// Rule expressions accept only lowercase list names.
function normalizeListName(text: string): string | null {
  const name = removeInvisibleCharacters(text)
    .trim()
    .replace(/^\$/, '')
    .replace(/[\s-]+/g, '_');
  return /^\w{1,50}$/.test(name) ? name.toLowerCase() : null;
}

export const newListFormSchema = z.object({
  name: createNormalizedTextSchema(normalizeListName, t('form.invalidName')),
  description: createOptionalTextSchema(500),
});

export const editListFormSchema = newListFormSchema.extend({ name: z.string() });

export type ListFormValues = z.infer<typeof newListFormSchema>;

function describeProblem({ entries, errors, isTooLarge }: ParsedIpList): string | undefined {
  if (isTooLarge) {
    return t('addItems.tooLarge', { max: formatNumber(MAX_ENTRY_COUNT) });
  }
  if (errors.length > 0) {
    return formatDiagnostics(errors, 'moreProblems');
  }
  return entries.length === 0 ? t('addItems.missing') : undefined;
}

export const addressesFormSchema = z.object({
  inputText: z.string().superRefine((inputText, context) => {
    const message = describeProblem(parseIpList(inputText));
    if (message !== undefined) {
      context.addIssue({ code: 'custom', message });
    }
  }),
  comment: createOptionalTextSchema(500),
});

export type AddressesFormValues = z.infer<typeof addressesFormSchema>;

/** Adding a listed address replaces its item, so an entry without a comment keeps the listed one. */
export function toEntries(
  { inputText, comment }: AddressesFormValues,
  listedItems: readonly IpListItem[],
): IpListEntry[] {
  const listedComments = new Map(listedItems.map(item => [item.ip, item.comment]));
  return parseIpList(inputText).entries.map(entry => ({
    ip: entry.ip,
    comment: entry.comment || comment || listedComments.get(entry.ip) || undefined,
  }));
}
