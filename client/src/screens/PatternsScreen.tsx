import type { ReactNode } from 'react';

export function PatternsScreen(): ReactNode {
  return null;
}
