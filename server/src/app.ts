import compression from 'compression';
import express from 'express';
import type { Express, Router } from 'express';
import type { AppContext } from './controllers/request';
import { browserPolicy } from './middleware/browserPolicy';
import { sendError, unknownRoute } from './middleware/errors';
import { requestLog } from './middleware/requestLog';
import { apiRoutes } from './routes/api.routes';

/** `pages` are whatever is served beside the API. */
export function createApp(context: AppContext, pages: Router[]): Express {
  return express()
    .set('trust proxy', context.env.TRUST_PROXY || false)
    .disable('etag')
    .use(requestLog(context.log), browserPolicy(context.env), compression())
    .use((_req, res, next) => {
      res.setHeader('Cache-Control', 'no-store');
      next();
    })
    .use(apiRoutes(context), ...pages, unknownRoute)
    .use(sendError);
}
