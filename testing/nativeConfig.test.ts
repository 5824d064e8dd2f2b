import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';

const root = resolve(import.meta.dirname, '..');
const project = mkdtempSync(join(tmpdir(), 'prebuild-'));

const read = (path) => readFileSync(join(project, path), 'utf8');
const manifest = () => read('android/app/src/main/AndroidManifest.xml');
const infoPlist = () => read('ios/MorningJournal/Info.plist');
const found = (text, pattern) => [...text.matchAll(pattern)].map(([, match]) => match);

// In a copy, because prebuild rewrites package.json.
beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(join(root, 'client', name), join(project, name), { recursive: true });
  symlinkSync(join(root, 'node_modules'), join(project, 'node_modules'), 'junction');
  execFileSync('node', ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 300_000);

afterAll(() => rmSync(project, { recursive: true, force: true }));

test('Android asks at run time for notifications and coarse location alone', () => {
  // Gradle merges each library's manifest into the app's.
  const { dependencies } = JSON.parse(read('package.json'));
  const libraries = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(join(project, path)))
    .map(read);
  const PERMISSION = /<uses-permission\s+android:name="(?:android\.permission\.)?([^"]+)"/g;
  const removed = found(manifest(), /android\.permission\.(\w+)" tools:node="remove"/g);
  const declared = new Set([manifest(), ...libraries].flatMap((xml) => found(xml, PERMISSION)));

  expect([...declared].filter((name) => !removed.includes(name)).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
  expect(manifest()).not.toContain('<service');
});

test('iOS explains approximate location in use, and has no background mode', () => {
  expect(found(infoPlist(), /<key>(\w+UsageDescription)</g)).toEqual([
    'NSLocationWhenInUseUsageDescription',
  ]);
  expect(infoPlist()).toMatch(/NSLocationDefaultAccuracyReduced<\/key>\s*<true\/>/);
  expect(infoPlist()).not.toContain('UIBackgroundModes');
});

test('Android’s backup and phone transfer take the journal and nothing else', () => {
  expect(manifest()).toContain('android:allowBackup="true"');
  const rules = found(manifest(), /android:(?:fullBackupContent|dataExtractionRules)="@(.+?)"/g)
    .map((name) => read(`android/app/src/main/res/${name}.xml`))
    .join();
  expect(found(rules, /<([\w-]+)><include domain="file" path="SQLite\/" \/><\//g)).toEqual([
    'full-backup-content',
    'cloud-backup',
    'device-transfer',
  ]);
});

test('both platforms return to the app after a sign-in', () => {
  expect(manifest()).toContain('android:scheme="morningjournal"');
  expect(infoPlist()).toContain('<string>morningjournal</string>');
});
