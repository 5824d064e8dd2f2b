import { zodResolver } from '@hookform/resolvers/zod';
import { morningSchema } from '@morning/core/journal/schemas';
import type { Morning } from '@morning/core/journal/schemas';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { get } from 'react-hook-form';
import type { FieldErrors, FieldPath } from 'react-hook-form';
import { onBackground } from '@/device/appState';
import { releaseWhenSaved } from '@/features/drafts/draft';
import { useDraftForm } from '@/features/drafts/useDraftForm';
import type { DraftForm } from '@/features/drafts/useDraftForm';
import type { Place, Ritual } from './openRitual';
import { STEP_FIELDS, STEPS } from './steps';
import { stillnessControls } from './stillnessControls';
import type { StillnessControls } from './stillnessControls';

type RitualFlow = DraftForm<Morning, Morning> & {
  step: number;
  goTo: (step: number) => void;
  stillness: StillnessControls;
};

const resolver = zodResolver(morningSchema);

export function useRitual(ritual: Ritual): RitualFlow {
  const navigation = useNavigation();
  const [place, setPlace] = useState(ritual.place);
  const [toFocus, setToFocus] = useState<{ name: FieldPath<Morning> }>();
  const draftForm = useDraftForm(ritual.draft, resolver, showFirstProblem);
  const { form } = draftForm;

  function move(next: Place): void {
    setPlace(next);
    ritual.keepPlace(next);
  }

  const stillness = stillnessControls(form, place.timerEndsAt, (timerEndsAt) =>
    move({ ...place, timerEndsAt }),
  );

  function goTo(step: number): void {
    stillness.pause();
    move({ step, timerEndsAt: null });
  }

  function showFirstProblem(errors: FieldErrors<Morning>): void {
    for (const [step, stepName] of STEPS.entries()) {
      const name = STEP_FIELDS[stepName].find((field) => get(errors, field));
      if (!name) continue;
      goTo(step);
      return setToFocus({ name });
    }
  }

  useEffect(
    () => navigation.addListener('beforeRemove', stillness.pause),
    [navigation, stillness.pause],
  );

  useEffect(() => {
    if (toFocus) form.setFocus(toFocus.name);
  }, [form, toFocus]);

  useEffect(() => {
    const stopListening = onBackground(releaseWhenSaved);
    return () => {
      stopListening();
      releaseWhenSaved();
    };
  }, []);

  return { ...draftForm, step: place.step, goTo, stillness };
}
