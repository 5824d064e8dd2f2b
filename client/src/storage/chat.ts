import { HISTORY_MESSAGES } from '@morning/core/api/companion';
import type { HistoryMessage } from '@morning/core/api/schemas';
import { buildHistory } from '@morning/core/chat/context';
import { replyKey, replyRecord } from '@morning/core/chat/reply';
import type { Reply } from '@morning/core/chat/reply';
import type { ChatMessage } from '@morning/core/journal/schemas';
import { bodyOf } from '@morning/core/records/record';
import type { JournalRecord } from '@morning/core/records/record';
import { mergeIncoming } from './incoming';
import { saveRecord, selectRecords } from './records';
import type { Session } from './session';

/** One of the user's messages, with its reply once that has arrived. */
export type Exchange = { id: string; text: string; createdAt: number; reply: ChatMessage | null };

export type ChatCursor = Pick<Exchange, 'id' | 'createdAt'>;

export const CHAT_END: ChatCursor = { id: '', createdAt: Number.MAX_SAFE_INTEGER };
export const CHAT_PAGE = 20;

// Spelt as in the `chat_order` index, or SQLite would not use it.
const SENT_AT = `(data ->> '$.versions[0].body.createdAt')`;
const IS_MESSAGE = `kind = 'chat' AND data ->> '$.versions[0].body.role' = 'user'`;

function selectMessages(
  session: Session,
  { id, createdAt }: ChatCursor,
  count: number,
): Promise<JournalRecord<'chat'>[]> {
  return selectRecords<'chat'>(
    session,
    `${IS_MESSAGE} AND ${SENT_AT} <= ? AND (${SENT_AT} < ? OR key < ?)
     ORDER BY ${SENT_AT} DESC, key DESC LIMIT ?`,
    [createdAt, createdAt, id, count],
  );
}

async function readPage(session: Session, before: ChatCursor) {
  const messages = await selectMessages(session, before, CHAT_PAGE);
  const replies = await selectRecords<'chat'>(
    session,
    `kind = 'chat' AND key IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(messages.map(({ key }) => replyKey(key)))],
  );
  const replyTo = new Map(replies.map(bodyOf).map((reply) => [reply?.replyTo, reply]));
  const exchanges = messages.map((record): Exchange => {
    const { text, createdAt } = bodyOf(record)!;
    return { id: record.key, text, createdAt, reply: replyTo.get(record.key) ?? null };
  });
  return { exchanges, records: [...messages, ...replies] };
}

/** A page of exchanges, newest first. */
export async function readExchanges(session: Session, before: ChatCursor): Promise<Exchange[]> {
  return (await readPage(session, before)).exchanges;
}

/** What was said before a message, as the model may see it. */
export async function readHistory(session: Session, before: ChatCursor): Promise<HistoryMessage[]> {
  const records: JournalRecord<'chat'>[] = [];
  let history: HistoryMessage[] = [];
  let cursor: ChatCursor | undefined = before;
  while (cursor && history.length < HISTORY_MESSAGES) {
    const page = await readPage(session, cursor);
    records.push(...page.records);
    history = buildHistory(records);
    cursor = page.exchanges[CHAT_PAGE - 1];
  }
  return history;
}

/** Adds a message at the end of the chat, even if the clock has gone back. */
export async function addMessage(session: Session, id: string, text: string): Promise<Exchange> {
  const [newest = null] = await selectMessages(session, CHAT_END, 1);
  const createdAt = Math.max(session.now(), (bodyOf(newest)?.createdAt ?? 0) + 1);
  const body = { role: 'user', text, createdAt, replyTo: null, safety: false } as const;
  await saveRecord(session, { kind: 'chat', key: id, body, over: [] });
  return { id, text, createdAt, reply: null };
}

/** A reply that this device made is backed up; the server has its own already. */
export async function addReply(
  session: Session,
  reply: Reply,
  madeBy: 'server' | 'device',
): Promise<void> {
  await mergeIncoming(session, [replyRecord(reply)], madeBy === 'server' ? 'server' : 'file');
}
