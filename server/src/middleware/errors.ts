import { ERROR_STATUS } from '@morning/core/api/errors';
import type { ErrorBody } from '@morning/core/api/errors';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import { ZodError } from 'zod';
import { describeError } from '../config/log';
import { Refusal } from '../services/refusal';

const MAX_DETAILS = 10;

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) return new Refusal('invalid_request');
  // Express and its body parsers mark the client's mistakes with a status.
  const status = Number((error as { status?: unknown } | null)?.status);
  if (status === 413) return new Refusal('too_large');
  if (status === 404) return new Refusal('not_found');
  return new Refusal(status >= 400 && status < 500 ? 'invalid_request' : 'internal', error);
}

function detailsOf(error: ZodError): ErrorBody['error']['details'] {
  return error.issues.slice(0, MAX_DETAILS).map((issue) => ({
    path: issue.path.join('.'),
    problem: issue.code === 'custom' ? issue.message : issue.code,
  }));
}

export const unknownRoute: RequestHandler = () => {
  throw new Refusal('not_found');
};

// Express knows an error handler by its four parameters.
export const sendError: ErrorRequestHandler = (error, _req, res, _next) => {
  const { code, message, cause } = asRefusal(error);
  res.locals.failure = cause ? `${code} ${describeError(cause)}` : code;
  if (res.headersSent) return void res.destroy();
  const details = error instanceof ZodError ? detailsOf(error) : undefined;
  res.status(ERROR_STATUS[code]).json({ error: { code, message, details } } satisfies ErrorBody);
};
