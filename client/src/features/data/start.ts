import { files } from '@/device/files';

/** An export waits in the cache while another app reads it. By the next launch it is done. */
export function start(): () => void {
  files.removeCopies();
  return () => {};
}
