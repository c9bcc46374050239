import type { Socket } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

import type { MiddlewareHandler } from 'hono';

import type { Fault, FaultType } from '../faultTypes';
import type { LoggedRequest, ProviderContext, ProviderEnv } from '../http/context';
import { ACCESS_NOT_ENABLED, ApiError, AUTHENTICATION_ERROR } from '../http/errors';
import type { ProviderControls } from '../providerControls';
import { PURGE_INCOMPLETE } from '../routes/core/purge';
import { createInvalidTokenError, isVerificationPath } from './authentication';

// These refuse a valid token, so verification still passes.
const AUTHORIZATION_FAULT_TYPES: FaultType[] = [
  'unauthorized',
  'forbidden',
  'planRestricted',
  'notEnabled',
];
const PURGE_PATH_PATTERN = /\/(purge|invalidate)_cache$/;
const GATEWAY_PAGE = '<!DOCTYPE html><title>502 Bad Gateway</title><h1>Bad gateway</h1>';

function matchesRequest(fault: Fault, { method, path }: LoggedRequest): boolean {
  if (isVerificationPath(path) && AUTHORIZATION_FAULT_TYPES.includes(fault.type)) {
    return false;
  }
  return (
    fault.count !== 0 &&
    (fault.method === undefined || fault.method.toUpperCase() === method) &&
    (fault.pathPattern === undefined || new RegExp(fault.pathPattern).test(path))
  );
}

function createRateLimitError(path: string): ApiError {
  const message = 'Please wait and consider throttling your request speed';
  return PURGE_PATH_PATTERN.test(path)
    ? new ApiError(429, { code: 1134, message: `Unable to purge, rate limit reached. ${message}` })
    : new ApiError(429, { code: 971, message });
}

function createUnsuccessfulError(path: string): ApiError {
  return PURGE_PATH_PATTERN.test(path)
    ? new ApiError(200, PURGE_INCOMPLETE)
    : new ApiError(200, { code: 1002, message: 'The request could not be completed' });
}

function createPlanError(path: string): ApiError {
  const settingId = /^\/zones\/\w+\/settings\/(\w+)$/.exec(path)?.[1];
  return settingId === undefined
    ? new ApiError(403, { code: 1404, message: 'No quota has been allocated for this zone.' })
    : new ApiError(400, { code: 1015, message: `Not allowed to edit zone setting ${settingId}` });
}

function createNotEnabledError(path: string): ApiError {
  return path.includes('/r2/')
    ? new ApiError(403, {
        code: 10042,
        message: 'Please enable R2 through the Cloudflare Dashboard.',
      })
    : new ApiError(403, ACCESS_NOT_ENABLED);
}

async function waitUntilClosed(socket: Socket): Promise<void> {
  if (!socket.destroyed) {
    await new Promise(resolve => socket.once('close', resolve));
  }
}

async function sendFault(context: ProviderContext, faultType: FaultType): Promise<Response> {
  const { path } = context.var.loggedRequest;
  const { socket } = context.env.incoming;
  switch (faultType) {
    case 'unauthorized':
      throw new ApiError(401, AUTHENTICATION_ERROR);
    case 'invalidToken':
      throw createInvalidTokenError(path);
    case 'forbidden':
      throw new ApiError(403, AUTHENTICATION_ERROR);
    case 'rateLimited':
      throw createRateLimitError(path);
    case 'lockout':
      throw new ApiError(429, {
        code: 10502,
        message: 'Too many authentication failures. Please try again later.',
      });
    case 'serverError':
      throw new ApiError(500, { code: 10001, message: 'Internal server error' });
    case 'unsuccessful':
      throw createUnsuccessfulError(path);
    case 'planRestricted':
      throw createPlanError(path);
    case 'notEnabled':
      throw createNotEnabledError(path);
    case 'htmlGateway':
      return context.html(GATEWAY_PAGE, 502);
    case 'malformedJson':
      return context.body('{"success":true,"result":', 200, { 'Content-Type': 'application/json' });
    case 'timeout':
      await waitUntilClosed(socket);
      return context.body(null);
    case 'droppedConnection':
      socket.destroy();
      return context.body(null);
  }
}

/** Delays each request by the latency, and answers it with the oldest fault that matches. */
export function applyFaults({ conditions }: ProviderControls): MiddlewareHandler<ProviderEnv> {
  return async (context, next) => {
    const { loggedRequest } = context.var;
    // Selected before the delay, so that a fault never affects a request that arrived before it.
    const fault = conditions.faults.find(candidate => matchesRequest(candidate, loggedRequest));
    if (fault?.count !== undefined) {
      fault.count -= 1;
    }
    if (conditions.latencyMs > 0) {
      await delay(conditions.latencyMs, undefined, { ref: false });
    }
    if (!fault) {
      return next();
    }
    loggedRequest.faultType = fault.type;
    if (fault.retryAfterSeconds !== undefined) {
      context.header('Retry-After', String(fault.retryAfterSeconds));
    }
    return sendFault(context, fault.type);
  };
}
