import { screen, waitFor } from '@testing-library/react-native';
import { findButton, openTab, press, storedRecords } from './app';
import { disk } from './expoSqlite';
import { chooseFile, shared } from './files';

export function failWrites() {
  disk.before = (sql) => {
    if (/^(INSERT|DELETE)/.test(sql)) throw new Error('database or disk is full');
  };
}

export async function exportFile() {
  await openTab('Settings');
  await press('Export as JSON');
  return shared.at(-1).text;
}

export async function choose(content) {
  await openTab('Settings');
  chooseFile(content);
  await press('Import from JSON');
}

export async function importFile(content) {
  await choose(content);
  await press('Import');
  await screen.findByText('The file was imported.');
}

export async function wipe() {
  await openTab('Settings');
  await press('Delete all local data');
  await press('Delete');
  await findButton('Skip');
}

export const inCloud = async (server, identity) =>
  (await server.call(identity, 'POST /sync', { since: null, changes: [] })).body.changes;

export const backedUp = (server, identity) =>
  waitFor(async () =>
    expect(await inCloud(server, identity)).toContainEqual((await storedRecords()).at(-1)),
  );
