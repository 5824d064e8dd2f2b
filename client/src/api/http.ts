import { TIME_ZONE_HEADER } from '@morning/core/api/entitlement';
import { ERROR_STATUS } from '@morning/core/api/errors';
import type { ErrorBody, ErrorCode } from '@morning/core/api/errors';
import { serverUrl } from '@/config/server';
import { clock } from '@/device/clock';

const DEADLINE_MS = 15_000;

/** `unreachable` means that no answer of our server's arrived, so the outcome is unknown. */
export type FailureCode = ErrorCode | 'unreachable';

export class ApiError extends Error {
  override name = 'ApiError';
  readonly code: FailureCode;
  readonly retryAfterMs: number;

  constructor(code: FailureCode, retryAfterMs = 0) {
    super(code);
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

/** Undefined for an error that did not come from a request, such as a full disk. */
export function failureCode(error: unknown): FailureCode | undefined {
  return error instanceof ApiError ? error.code : undefined;
}

/** What a signed-in call needs. The signal ends it at sign-out. */
export type Auth = { token: string; signal?: AbortSignal };

type Route = `${'GET' | 'POST' | 'DELETE'} /${string}`;
type Options = Partial<Auth> & { body?: unknown; deadlineMs?: number };

/** A proxy in front of the server can give these without our error shape. */
const BARE_STATUSES: Record<number, ErrorCode> = {
  401: 'signed_out',
  413: 'too_large',
  429: 'rate_limited',
};

async function refusalIn(response: Response): Promise<ApiError> {
  const body: Partial<ErrorBody> | null = await response.json().catch(() => null);
  const code = body?.error?.code;
  const retryAfterMs = (Number(response.headers.get('Retry-After')) || 0) * 1000;
  if (code && code in ERROR_STATUS) return new ApiError(code, retryAfterMs);
  return new ApiError(BARE_STATUSES[response.status] ?? 'unreachable', retryAfterMs);
}

/** Every call to the server. It fails only with an `ApiError`. */
export async function request<Answer = void>(
  route: Route,
  { token, signal, body, deadlineMs = DEADLINE_MS }: Options = {},
): Promise<Answer> {
  const server = serverUrl();
  if (!server || signal?.aborted) throw new ApiError('unreachable');
  const [method, path] = route.split(' ');
  const ending = new AbortController();
  const end = (): void => ending.abort();
  const deadline = setTimeout(end, deadlineMs);
  signal?.addEventListener('abort', end);
  try {
    const response = await fetch(server.replace(/\/+$/, '') + path, {
      method,
      headers: {
        Accept: 'application/json',
        [TIME_ZONE_HEADER]: clock.timeZone(),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
      },
      body: JSON.stringify(body),
      signal: ending.signal,
    });
    if (!response.ok) throw await refusalIn(response);
    return response.status === 204 ? (undefined as Answer) : await response.json();
  } catch (error) {
    // The cause is dropped: a parser's message can quote journal text.
    throw error instanceof ApiError ? error : new ApiError('unreachable');
  } finally {
    clearTimeout(deadline);
    signal?.removeEventListener('abort', end);
  }
}
