import { TIME_ZONE_HEADER } from '@morning/core/api/entitlement';
import type { Request, RequestHandler } from 'express';
import type { Env } from '../config/env';
import type { Caller, Context } from '../services/context';
import type { SessionClaims } from '../services/sessions';
import type { SyncHead } from '../services/sync/store';

export type AppContext = Context & { env: Env };

/** What the middleware has found out by the time a signed-in route's controller runs. */
export type SignedIn = { caller: Caller & SessionClaims; head: SyncHead };

export type Handler<Answer = unknown> = RequestHandler<
  Record<string, string>,
  Answer,
  unknown,
  Request['query'],
  SignedIn
>;

type Incoming = Pick<Request, 'get' | 'protocol' | 'host'>;

export function originOf(env: Env, request: Incoming): string {
  return env.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
}

export function timeZoneOf(request: Incoming): string | undefined {
  return request.get(TIME_ZONE_HEADER);
}
