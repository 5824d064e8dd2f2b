import type { ReactNode } from 'react';

export function AccountPrompts(): ReactNode {
  return null;
}
