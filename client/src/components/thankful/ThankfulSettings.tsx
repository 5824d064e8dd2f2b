import type { ReactNode } from 'react';

export function ThankfulSettings(): ReactNode {
  return null;
}
