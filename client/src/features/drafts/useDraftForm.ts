import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useForm } from 'react-hook-form';
import type {
  DefaultValues,
  FieldErrors,
  FieldValues,
  Resolver,
  UseFormReturn,
} from 'react-hook-form';
import { tryWrite } from '@/features/journal/tryWrite';
import type { Draft } from './draft';

/** The question asked on leaving an edit with unsaved changes. */
export type LeavePrompt = {
  open: boolean;
  save: () => void;
  discard: () => void;
  stay: () => void;
};

export type DraftForm<Values extends FieldValues, Valid> = {
  form: UseFormReturn<Values, unknown, Valid>;
  submit: () => void;
  leavePrompt: LeavePrompt;
};

/** A form that saves its draft on every change, and leaves the screen once it is committed. */
export function useDraftForm<Values extends FieldValues, Valid>(
  draft: Draft<Values, Valid>,
  resolver: Resolver<Values, unknown, Valid>,
  onInvalid: (errors: FieldErrors<Values>, form: UseFormReturn<Values, unknown, Valid>) => void,
): DraftForm<Values, Valid> {
  const navigation = useNavigation();
  const form = useForm({
    defaultValues: draft.initial as DefaultValues<Values>,
    resolver,
    shouldFocusError: false,
  });
  const [edited, setEdited] = useState(draft.resumed);
  const [asking, setAsking] = useState(false);
  const [ended, setEnded] = useState(false);
  const ending = useRef(false);

  useEffect(() => {
    let last = JSON.stringify(draft.initial);
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        const next = JSON.stringify(values);
        if (next === last) return;
        last = next;
        // `end` sees to a change that is made while it saves.
        if (ending.current) return;
        draft.change(JSON.parse(next));
        if (draft.isEdit) setEdited(true);
      },
    });
  }, [draft, form]);

  usePreventRemove(draft.isEdit && edited && !ended, () => setAsking(true));

  useEffect(() => {
    if (ended) navigation.goBack();
  }, [ended, navigation]);

  async function end(write: () => Promise<void>, onChangedMeanwhile?: () => void): Promise<void> {
    if (ending.current) return;
    ending.current = true;
    const before = JSON.stringify(form.getValues());
    Keyboard.dismiss();
    const written = await tryWrite(write());
    const after = JSON.stringify(form.getValues());
    if (written && (after === before || !onChangedMeanwhile)) return setEnded(true);
    ending.current = false;
    draft.change(JSON.parse(after));
    if (written) onChangedMeanwhile?.();
  }

  function save(): void {
    void form.handleSubmit(
      (values) => end(() => draft.commit(values), save),
      (errors) => onInvalid(errors, form),
    )();
  }

  function submit(): void {
    setAsking(false);
    // An untouched entry is not saved again, so its time and revision stay as they were.
    if (draft.isEdit && !edited) setEnded(true);
    else save();
  }

  function discard(): void {
    setAsking(false);
    void end(draft.discard);
  }

  return {
    form,
    submit,
    leavePrompt: { open: asking, save: submit, discard, stay: () => setAsking(false) },
  };
}
