import { v5 as uuidFromName } from 'uuid';
import type { JournalRecord } from '../records/record';

const REPLY_NAMESPACE = '8f0c6d52-3b1e-4a77-9c45-6e2d1f7ab903';

export type Reply = { messageId: string; text: string; safety: boolean; createdAt: number };

export function replyKey(messageId: string): string {
  return uuidFromName(messageId, REPLY_NAMESPACE);
}

/** The app and the server both make this record, so a reply that also arrives by sync shows once. */
export function replyRecord({ messageId, text, safety, createdAt }: Reply): JournalRecord<'chat'> {
  return {
    kind: 'chat',
    key: replyKey(messageId),
    versions: [
      {
        // With the time in it, a safety reply that the app made offline never shares a rev with
        // a different one from the server.
        rev: `${messageId}-${createdAt}`,
        updatedAt: createdAt,
        body: {
          role: 'assistant',
          text: safety ? '' : text,
          createdAt,
          replyTo: messageId,
          safety,
        },
      },
    ],
    replaces: [],
  };
}
