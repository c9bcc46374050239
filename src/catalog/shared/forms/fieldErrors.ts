import type { z } from 'zod';

import { ProviderRequestError, type ProviderError } from '../../../core/errors/providerError';

/** Refuses a change before it is sent, in the form in which the provider rejects a field. */
export function createFieldError(fieldName: string, message: string): ProviderRequestError {
  return new ProviderRequestError({ kind: 'rejected', pointer: `/${fieldName}`, message });
}

/** Places an invalid or duplicate name at the `name` field. Products share no code for either. */
export function locateNameError({
  kind,
  pointer = '',
  message = '',
}: ProviderError): { fieldName: 'name' } | undefined {
  const concernsName = /(name|title)$/.test(pointer) || /already (exists|taken)/i.test(message);
  return kind === 'rejected' && concernsName ? { fieldName: 'name' } : undefined;
}

/** Looks up the JSON Pointer of a provider error, such as `/http_config/port`, in `fieldNames`. */
export function locateErrorByPointer<const FieldName extends string>(
  { pointer = '' }: ProviderError,
  fieldNames: Partial<Record<string, FieldName>>,
): { fieldName: FieldName } | undefined {
  const fieldName = fieldNames[pointer];
  return fieldName === undefined ? undefined : { fieldName };
}

export function addFieldIssue(
  context: z.RefinementCtx,
  path: (string | number)[],
  message: string,
): void {
  context.addIssue({ code: 'custom', path, message });
}
