import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';

const STORAGE_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

export async function writeDataExtractionRules(resourceDirectory: string): Promise<void> {
  const rules = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  await XML.writeXMLAsync({
    path: path.join(resourceDirectory, 'xml', `${RESOURCE_NAME}.xml`),
    xml: { 'data-extraction-rules': { 'cloud-backup': rules, 'device-transfer': rules } },
  });
}

/** From Android 12, `allowBackup: false` no longer prevents a device-to-device transfer. */
const withNoAndroidBackup: ConfigPlugin = (config) => {
  const configWithRules = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      await writeDataExtractionRules(await AndroidConfig.Paths.getResourceFolderAsync(projectRoot));
      return modConfig;
    },
  ]);

  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};

export default withNoAndroidBackup;
