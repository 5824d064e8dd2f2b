import type { ErrorCode } from '@morning/core/api/errors';

const MESSAGES: Record<ErrorCode, string> = {
  invalid_request: 'The request is malformed.',
  signed_out: 'Sign in to continue.',
  sign_in_refused: 'That sign-in could not be verified. Try again.',
  no_credits: "Today's free messages are used.",
  not_found: 'There is nothing here.',
  reply_pending: 'This message is still being answered.',
  purchase_taken: 'This purchase belongs to another account.',
  too_large: 'The request is too large.',
  purchase_invalid: 'The store does not recognise this purchase.',
  rate_limited: 'Too many requests. Wait a moment.',
  internal: 'Something went wrong on the server.',
  model_failed: 'The companion could not answer. No credit was used.',
  companion_unavailable: 'The companion is not set up on this server.',
  purchases_unavailable: 'Purchases cannot be confirmed right now.',
  sign_in_unavailable: 'Signing in with this provider is not available right now.',
};

/** A failure that the caller is told about. Its cause goes to the log by class and code only. */
export class Refusal extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, cause?: unknown) {
    super(MESSAGES[code], { cause });
    this.code = code;
  }
}
