import {
  approximateLatitude,
  changeLatitude,
  latitudeOn,
  parseLatitude,
} from '@morning/core/latitude';
import type { LatitudeHistory } from '@morning/core/latitude';
import { useRef, useState } from 'react';
import { locateLatitude } from '@/device/location';
import type { LocationFailure } from '@/device/location.types';
import { useNow } from '@/features/clock/useNow';
import { changeSetting } from '@/features/settings/useSettings';

type Notice = LocationFailure | 'clamped';

export type LatitudeForm = {
  current: number | null;
  text: string;
  invalid: boolean;
  locating: boolean;
  notice: Notice | null;
  /** A new latitude, or the removal of all, that waits for the user's answer. */
  question: number | 'remove' | null;
  type: (text: string) => void;
  submit: () => void;
  locate: () => void;
  apply: (latitude: number, span: 'fromToday' | 'allDays') => void;
  ask: (question: 'remove' | null) => void;
  remove: () => void;
};

export function useLatitudeForm(history: LatitudeHistory): LatitudeForm {
  const { date: today } = useNow();
  const current = latitudeOn(history, today);
  // Null shows the saved value, which another device may change at any time.
  const [typed, setTyped] = useState<string | null>(null);
  const [problem, setProblem] = useState<Notice | 'invalid' | null>(null);
  const [locating, setLocating] = useState(false);
  const [question, setQuestion] = useState<LatitudeForm['question']>(null);
  // A fix can be slow, and must not replace what was typed while waiting for it.
  const fixWanted = useRef(false);
  const text = typed ?? String(current ?? '');

  async function save(latitudes: LatitudeHistory): Promise<void> {
    setQuestion(null);
    if (await changeSetting('latitudes', latitudes)) setTyped(null);
  }

  function propose(latitude: number): void {
    if (history.length === 0) void save(changeLatitude(history, latitude, null));
    else if (history.every((stay) => stay.latitude === latitude)) setTyped(null);
    else setQuestion(latitude);
  }

  async function locate(): Promise<void> {
    setProblem(null);
    setLocating(true);
    fixWanted.current = true;
    const found = await locateLatitude();
    setLocating(false);
    if (!fixWanted.current) return;
    if (typeof found !== 'number') return setProblem(found);
    const { latitude, clamped } = approximateLatitude(found);
    setProblem(clamped ? 'clamped' : null);
    setTyped(String(latitude));
    propose(latitude);
  }

  return {
    current,
    text,
    invalid: problem === 'invalid',
    locating,
    notice: problem === 'invalid' ? null : problem,
    question,
    type(next) {
      fixWanted.current = false;
      setTyped(next);
      setProblem(null);
    },
    submit() {
      const latitude = parseLatitude(text);
      setProblem(latitude === null ? 'invalid' : null);
      if (latitude !== null) propose(latitude);
    },
    locate: () => void locate(),
    apply: (latitude, span) =>
      void save(changeLatitude(history, latitude, span === 'fromToday' ? today : null)),
    ask: setQuestion,
    remove() {
      setProblem(null);
      void save([]);
    },
  };
}
