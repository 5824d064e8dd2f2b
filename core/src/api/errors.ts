/** Every way in which a request can fail, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  /** The session is over. The app signs out of the cloud and keeps the journal. */
  signed_out: 401,
  sign_in_refused: 401,
  no_credits: 402,
  not_found: 404,
  /** An earlier request with this message id is still waiting for the model. */
  reply_pending: 409,
  purchase_taken: 409,
  too_large: 413,
  purchase_invalid: 422,
  rate_limited: 429,
  internal: 500,
  model_failed: 502,
  companion_unavailable: 503,
  purchases_unavailable: 503,
  sign_in_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export type ErrorBody = {
  error: {
    code: ErrorCode;
    message: string;
    /** For `invalid_request`: the fields at fault. Never their content. */
    details?: { path: string; problem: string }[];
  };
};

const UNCHARGED: ErrorCode[] = [
  'invalid_request',
  'too_large',
  'no_credits',
  'model_failed',
  'companion_unavailable',
];

/** Whether this answer to a message proves that it cost nothing. After any other, ask again by id. */
export function confirmsNoCharge(code: string | undefined): boolean {
  return UNCHARGED.some((uncharged) => uncharged === code);
}
