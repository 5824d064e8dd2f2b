import { v5 as uuidFromName } from 'uuid';
import type { JournalRecord } from '../records/record';

const REPLY_NAMESPACE = '8f0c6d52-3b1e-4a77-9c45-6e2d1f7ab903';

const NAME_NAMESPACE = 'd4b1a9e6-72c0-4f35-8a1d-0b5c3e97f264';

export type Reply = { messageId: string; text: string; safety: boolean; createdAt: number };

/** A record's key is a uuid, so a message id in another form stands for the one made from it. */
export function keyForName(name: string): string {
  return uuidFromName(name, NAME_NAMESPACE);
}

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
