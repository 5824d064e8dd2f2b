import { DAY_KINDS } from '@morning/core/records/record';
import { journal } from './journal';

const EVERY_KIND = [...DAY_KINDS, 'setting', 'muted', 'chat'] as const;

/** Empties every table. It leaves no tombstones, so a cloud copy stays as it is. */
export function eraseJournal(): Promise<void> {
  return journal.transaction(async (session) => {
    const tables = await session.all<{ name: string }>(
      `SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB 'sqlite_*'`,
    );
    // The connection's `secure_delete` overwrites the freed pages.
    for (const { name } of tables) await session.exec(`DELETE FROM "${name}"`);
    session.markErased();
    EVERY_KIND.forEach(session.announce);
  });
}
