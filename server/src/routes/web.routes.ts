import { basename } from 'node:path';
import express, { Router } from 'express';

const HASHED_FILE = /[.-][0-9a-f]{32}[.@]/;

/** Any address with no file extension, apart from the server's own. */
const APP_ADDRESS = /^\/(?!auth\/|entitlement\/|stand-in\/)[^.]*$/;

export function webRoutes(root: string): Router {
  const files = express.static(root, {
    redirect: false,
    setHeaders(res, path) {
      const forever = HASHED_FILE.test(basename(path));
      res.setHeader('Cache-Control', forever ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  return Router()
    .use(files)
    .use((req, res, next) => {
      if (!APP_ADDRESS.test(req.path) || !req.accepts('html')) return next();
      req.url = '/index.html';
      files(req, res, next);
    });
}
