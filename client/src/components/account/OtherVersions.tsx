import type { Day } from '@morning/core/journal/day';
import type { ReactNode } from 'react';

export const OtherVersions: (props: { day: Day }) => ReactNode = () => null;
