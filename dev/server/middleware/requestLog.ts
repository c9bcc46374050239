import type { MiddlewareHandler } from 'hono';

import { getApiPath, type LoggedRequest, type ProviderEnv } from '../http/context';
import type { ProviderControls } from '../providerControls';
import { findRequestToken } from './authentication';

function getMediaType(message: Request | Response): string | undefined {
  return message.headers.get('Content-Type')?.split(';')[0];
}

// Under Jest, `message.json()` creates objects of another realm, which fail `toStrictEqual`.
async function readJson(message: Request | Response): Promise<unknown> {
  return JSON.parse(await message.text());
}

async function readFormFields(message: Request | Response): Promise<Record<string, string>> {
  const fields: Record<string, string> = {};
  // React Native's global FormData type, which is not iterable, hides Node's.
  const formData = (await message.formData()) as unknown as Iterable<[string, string | File]>;
  for (const [name, value] of formData) {
    fields[name] = typeof value === 'string' ? value : await value.text();
  }
  return fields;
}

/** A body that does not parse as its media type is returned as text; its route rejects it. */
async function readBody(message: Request | Response): Promise<unknown> {
  const readText = async (): Promise<unknown> => (await message.clone().text()) || undefined;
  switch (getMediaType(message)) {
    case 'application/json':
      return readJson(message.clone()).catch(readText);
    case 'multipart/form-data':
      return readFormFields(message.clone()).catch(readText);
    default:
      return readText();
  }
}

/** Appends each request on arrival, and completes its entry when it is answered. */
export function logRequests(controls: ProviderControls): MiddlewareHandler<ProviderEnv> {
  return async (context, next) => {
    const queryEntries = Object.entries(context.req.queries());
    const loggedRequest: LoggedRequest = {
      method: context.req.method,
      path: getApiPath(context),
      query: Object.fromEntries(queryEntries.map(([name, values]) => [name, values.join(',')])),
      contentType: getMediaType(context.req.raw),
      body: await readBody(context.req.raw),
      tokenName: findRequestToken(context)?.name,
    };
    controls.requests.push(loggedRequest);
    context.set('loggedRequest', loggedRequest);

    await next();

    if (!context.env.incoming.socket.destroyed) {
      loggedRequest.responseBody = await readBody(context.res);
      loggedRequest.status = context.res.status;
    }
  };
}
