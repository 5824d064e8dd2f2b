import type { ReactNode } from 'react';

export function LookBackCard(): ReactNode {
  return null;
}
