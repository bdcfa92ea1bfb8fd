// @ts-check
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
} = require('expo/config-plugins');

const RULES_NAME = 'private_data_extraction_rules';
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');
// From Android 12, allowBackup="false" no longer stops device-to-device transfer.
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

const LAUNCH_METHOD_PATTERN = /didFinishLaunchingWithOptions[^{]*\{\n/;
const LAUNCH_STATEMENTS = `    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)
    var documentsURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsURL.setResourceValues(resourceValues)

`;

/** @type {(source: string) => string} */
function addLaunchStatements(source) {
  if (source.includes(LAUNCH_STATEMENTS)) return source;
  if (!LAUNCH_METHOD_PATTERN.test(source)) {
    throw new Error('AppDelegate.swift has no didFinishLaunchingWithOptions method');
  }
  return source.replace(LAUNCH_METHOD_PATTERN, (signature) => signature + LAUNCH_STATEMENTS);
}

/**
 * Keeps app data out of cloud backups and device transfers, and turns off iOS's HTTP disk cache.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withPrivateStorage(config) {
  config = withAppDelegate(config, (mod) => {
    mod.modResults.contents = addLaunchStatements(mod.modResults.contents);
    return mod;
  });
  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return mod;
  });
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const directory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, `${RULES_NAME}.xml`), RULES_XML);
      return mod;
    },
  ]);
}

module.exports = withPrivateStorage;
