import { COMPANION_DEADLINE_MS } from '@morning/core/api/companion';
import type { CompanionResponse } from '@morning/core/api/companion';
import type { CompanionRequest, ReportRequest } from '@morning/core/api/schemas';
import { request } from './http';
import type { Auth } from './http';

export function postMessage(auth: Auth, body: CompanionRequest): Promise<CompanionResponse> {
  return request('POST /companion', { ...auth, body, deadlineMs: COMPANION_DEADLINE_MS });
}

export function postReport(auth: Auth, body: ReportRequest): Promise<void> {
  return request('POST /companion/reports', { ...auth, body });
}
