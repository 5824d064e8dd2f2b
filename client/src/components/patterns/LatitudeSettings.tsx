import type { ReactNode } from 'react';

export function LatitudeSettings(): ReactNode {
  return null;
}
