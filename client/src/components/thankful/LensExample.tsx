import type { ReactNode } from 'react';
import { ExampleCard } from '@/components/ritual/ExampleCard';
import { ExampleFrame } from '@/components/ritual/ExampleFrame';
import type { ExamplePair } from '@/content/examples';
import type { Lens } from '@/content/lenses';
import { THANKFUL_EXAMPLES } from '@/content/thankfulExamples';

const EVERY_PAIR = Object.values(THANKFUL_EXAMPLES).flat();

/** Several, because the longest text is not the one that takes most lines at every width. */
function longest(side: keyof ExamplePair): string[] {
  return EVERY_PAIR.map((pair) => pair[side])
    .sort((a, b) => b.length - a.length)
    .slice(0, 8);
}

const ROOM = { vague: longest('vague'), concrete: longest('concrete') };

/** `lens` is null when lenses are off. Nothing is dealt while it is undefined. */
type Props = { lens: Lens | null | undefined };

/** The pair changes with the field in focus, so this card keeps one height for them all. */
export function LensExample({ lens }: Props): ReactNode {
  if (lens === undefined) return <ExampleFrame room={ROOM} />;
  const pairs = lens ? THANKFUL_EXAMPLES[lens] : EVERY_PAIR;
  return <ExampleCard deck={`thankful/${lens ?? 'all'}`} pairs={pairs} room={ROOM} />;
}
