import type { ComponentProps, ReactNode } from 'react';
import type { ExamplePair } from '@/content/examples';
import { useExample } from '@/features/examples/useExample';
import { ExampleFrame } from './ExampleFrame';

type Props = Pick<ComponentProps<typeof ExampleFrame>, 'room'> & {
  deck: string;
  pairs: readonly ExamplePair[];
};

export function ExampleCard({ deck, pairs, room }: Props): ReactNode {
  return <ExampleFrame {...useExample(deck, pairs)} room={room} />;
}
