import type { ContentfulStatusCode } from 'hono/utils/http-status';

export interface ApiMessage {
  code: number;
  message: string;
  source?: { pointer: string };
  error_chain?: ApiMessage[];
}

/** Thrown by routes and middleware. The server answers with the provider's error envelope. */
export class ApiError extends Error {
  readonly status: ContentfulStatusCode;
  readonly errors: ApiMessage[];

  constructor(status: ContentfulStatusCode, ...errors: ApiMessage[]) {
    super(errors.map(({ message }) => message).join('; '));
    this.status = status;
    this.errors = errors;
  }
}

export const AUTHENTICATION_ERROR = { code: 10000, message: 'Authentication error' };
export const UNAUTHORIZED_RESOURCE = {
  code: 9109,
  message: 'Unauthorized to access requested resource',
};
export const ACCESS_NOT_ENABLED = {
  code: 9999,
  message: 'access.api.error.not_enabled: Access is not enabled.',
};
export const INVALID_IDENTIFIER = {
  code: 7003,
  message: 'Could not route to the resource, perhaps your object identifier is invalid?',
};

/** Returns `item`, or throws a 404 with `notFoundError` when it is undefined. */
export function requireResource<Item>(item: Item | undefined, notFoundError: ApiMessage): Item {
  if (item === undefined) {
    throw new ApiError(404, notFoundError);
  }
  return item;
}

/** Returns the item whose `id` is `itemId`, or throws a 404 with `notFoundError`. */
export function requireItem<Item extends { id: string }>(
  items: readonly Item[],
  itemId: string,
  notFoundError: ApiMessage = INVALID_IDENTIFIER,
): Item {
  return requireResource(
    items.find(({ id }) => id === itemId),
    notFoundError,
  );
}
