import type { ReactNode } from 'react';

export function PlanSettings(): ReactNode {
  return null;
}
