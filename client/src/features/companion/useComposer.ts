import { mentionsCrisis } from '@morning/core/crisis';
import { fitsLimit, isBlank, TEXT_LIMITS } from '@morning/core/text';
import { useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { keepLocal, recallLocal, retireDrafts } from '@/features/drafts/draft';
import { useOpened } from '@/features/drafts/useOpened';
import type { Query } from '@/features/journal/query';
import { tryWrite } from '@/features/journal/tryWrite';
import { useAppDispatch } from '@/features/store/hooks';
import type { AppThunk } from '@/features/store/store';
import { addMessage, addReply } from '@/storage/chat';
import type { Exchange } from '@/storage/chat';
import { UNSENT_MESSAGE_KEY } from '@/storage/localValues';
import type { Session } from '@/storage/session';
import { attempted } from './attemptsSlice';
import { deliver } from './deliver';

async function openDraft(session: Session, key: string): Promise<string> {
  return (await recallLocal<string>(session, key)) ?? '';
}

/** What was typed and not sent. */
export function useKeptMessage(): Query<string> {
  return useOpened(openDraft, UNSENT_MESSAGE_KEY);
}

/** Moves the draft into the chat, all or nothing, and resolves to whether that was saved. */
function submit(text: string): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const id = uuid();
    // Answered on the device, so that help waits for no network and needs no credit.
    const safety = mentionsCrisis(text);
    let message: Exchange | undefined;
    dispatch(attempted({ id, attempt: 'sending' }));
    const saved = await tryWrite(
      retireDrafts(UNSENT_MESSAGE_KEY, async (session) => {
        message = await addMessage(session, id, text);
        const { createdAt } = message;
        if (safety)
          await addReply(session, { messageId: id, text: '', safety, createdAt }, 'device');
      }),
    );
    if (saved && message && !safety) void dispatch(deliver(message));
    return saved;
  };
}

type Composer = {
  text: string;
  sendable: boolean;
  change: (text: string) => void;
  send: () => Promise<void>;
};

export function useComposer(kept: string): Composer {
  const dispatch = useAppDispatch();
  const [text, setText] = useState(kept);
  // Read at once, so that a second tap finds the field empty and no key is lost during the save.
  const latest = useRef(kept);

  function show(next: string): void {
    latest.current = next;
    setText(next);
  }

  function change(next: string): void {
    show(next);
    keepLocal(UNSENT_MESSAGE_KEY, next);
  }

  async function send(): Promise<void> {
    const message = latest.current;
    if (isBlank(message)) return;
    show('');
    if (!(await dispatch(submit(message)))) change(message + latest.current);
  }

  return { text, sendable: !isBlank(text) && fitsLimit(text, TEXT_LIMITS.message), change, send };
}
