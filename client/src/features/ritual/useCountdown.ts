import type { Stillness } from '@morning/core/journal/schemas';
import { useEffect, useEffectEvent, useState } from 'react';
import { onForeground } from '@/device/appState';
import { holdScreenAwake, signalTimeUp } from '@/device/stillness';
import { secondsLeft } from './stillnessControls';
import type { StillnessControls } from './stillnessControls';

const TICK_MS = 250;

/** The seconds left. While the timer runs it keeps the screen awake, and it chimes at the end. */
export function useCountdown(stillness: Stillness, { endsAt, pause }: StillnessControls): number {
  const [, setShown] = useState<number>();

  const tick = useEffectEvent((stop: () => void) => {
    const left = secondsLeft(stillness, endsAt);
    setShown(left);
    if (left > 0) return;
    stop();
    signalTimeUp();
    pause();
  });

  useEffect(() => {
    if (endsAt === null) return;
    const timer = setInterval(() => tick(stop), TICK_MS);
    const stops = [holdScreenAwake(), onForeground(() => tick(stop)), () => clearInterval(timer)];
    function stop(): void {
      stops.splice(0).forEach((each) => each());
    }
    return stop;
  }, [endsAt]);

  return secondsLeft(stillness, endsAt);
}
