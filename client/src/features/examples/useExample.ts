import { deal } from '@morning/core/deal';
import { useLayoutEffect, useRef } from 'react';
import type { ExamplePair } from '@/content/examples';
import { flagsSlice } from '@/features/flags/flagsSlice';
import { useAppDispatch, useAppSelector } from '@/features/store/hooks';
import type { AppThunk } from '@/features/store/store';

function dealFrom(deck: string, size: number): AppThunk {
  return (dispatch, getState) => {
    const dealt = deal(size, getState().flags.dealt[deck] ?? [], Math.random());
    dispatch(flagsSlice.actions.exampleDealt({ deck, dealt }));
  };
}

/** A fresh pair the first time that a deck is shown, and the same one on coming back to it. */
export function useExample(
  deck: string,
  pairs: readonly ExamplePair[],
): { pair: ExamplePair; another: () => void } {
  const dispatch = useAppDispatch();
  const position = useAppSelector(({ flags }) => flags.dealt[deck]?.at(-1) ?? 0);
  const shown = useRef(new Set<string>());

  useLayoutEffect(() => {
    if (shown.current.has(deck)) return;
    shown.current.add(deck);
    dispatch(dealFrom(deck, pairs.length));
  }, [deck, dispatch, pairs.length]);

  return {
    pair: pairs[position % pairs.length]!,
    another: () => dispatch(dealFrom(deck, pairs.length)),
  };
}
