import type { ProvidersResponse, SessionResponse } from '@morning/core/api/auth';
import type { SessionRequest } from '@morning/core/api/schemas';
import { request } from './http';

export function getProviders(): Promise<ProvidersResponse> {
  return request('GET /auth/providers');
}

export function postSession(body: SessionRequest): Promise<SessionResponse> {
  return request('POST /auth/session', { body });
}

export function deleteSession(token: string): Promise<void> {
  return request('DELETE /auth/session', { token });
}
