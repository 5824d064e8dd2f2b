import type { AddressInfo } from 'node:net';
import express from 'express';

// The baseline of the sync benchmark.
const http = express()
  .post('/sync', express.json(), (req, res) => res.json(req.body))
  .listen(0, '127.0.0.1', () => {
    console.log(`running at http://localhost:${(http.address() as AddressInfo).port}`);
  });
