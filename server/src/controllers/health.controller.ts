import type { Context } from '../services/context';
import type { Handler } from './request';

export function getHealth({ pool }: Context): Handler<{ status: 'ok' }> {
  return async (_req, res) => {
    await pool.query('SELECT 1');
    res.json({ status: 'ok' });
  };
}
