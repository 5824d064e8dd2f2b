const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Naming one folder leaves out all else: the sign-in token, flags and cached exports.
const JOURNAL = '<include domain="file" path="SQLite/" />';

const RULES = {
  // Android 11 and earlier.
  fullBackupContent: {
    name: 'journal_backup_rules',
    xml: `<full-backup-content>${JOURNAL}</full-backup-content>`,
  },
  dataExtractionRules: {
    name: 'journal_extraction_rules',
    xml: `<data-extraction-rules><cloud-backup>${JOURNAL}</cloud-backup><device-transfer>${JOURNAL}</device-transfer></data-extraction-rules>`,
  },
};

/** Lets the journal follow its owner to a new Android phone. expo-secure-store's rules omit it. */
module.exports = function withJournalBackup(config) {
  const named = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [attribute, { name }] of Object.entries(RULES))
      application.$[`android:${attribute}`] = `@xml/${name}`;
    return mod;
  });
  return withDangerousMod(named, [
    'android',
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(folder, { recursive: true });
      for (const { name, xml } of Object.values(RULES))
        writeFileSync(
          join(folder, `${name}.xml`),
          `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
        );
      return mod;
    },
  ]);
};
