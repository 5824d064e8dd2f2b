import { KINDS } from '@morning/core/records/record';
import { journal } from './journal';

/** Empties every table. It leaves no tombstones, so a cloud copy stays as it is. */
export async function eraseJournal(): Promise<void> {
  await journal.transaction(async (session) => {
    const tables = await session.all<{ name: string }>(
      `SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB 'sqlite_*'`,
    );
    // Overwriting each freed page is many times slower than cutting them all off below.
    await session.exec('PRAGMA secure_delete = OFF');
    try {
      for (const { name } of tables) await session.exec(`DELETE FROM "${name}"`);
    } finally {
      await session.exec('PRAGMA secure_delete = ON');
    }
    KINDS.forEach(session.announce);
  });
  await journal.run(async (session) => {
    await session.exec('VACUUM');
    session.markErased();
  });
}
