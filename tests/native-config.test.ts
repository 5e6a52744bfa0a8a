import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { configure } from '@react-native-community/netinfo';
import { XML } from 'expo/config-plugins';

import { createNetworkAdapter } from '@/adapters/network.adapter';
import english from '@/locales/native/en.json';
import french from '@/locales/native/fr.json';

import { writeDataExtractionRules } from '../plugins/with-no-android-backup';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));

/** Returns the app config after every plugin. It omits the manifests of the libraries. */
function introspectReleaseConfig(feedUrl: string) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      stdio: 'pipe',
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_PUBLIC_FEED_URL: feedUrl,
      },
    },
  );
  return JSON.parse(output);
}

const config = introspectReleaseConfig('https://centre.example/app');
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

function listAndroidPermissions(mergeRule?: 'remove') {
  return manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] === mergeRule)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}

describe('Android', () => {
  test('disables backups and declares data extraction rules', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes app data from %s', async (mode) => {
    const resourceDirectory = mkdtempSync(path.join(tmpdir(), 'porchlight-resources-'));
    await writeDataExtractionRules(resourceDirectory);
    const rules = await XML.readXMLAsync({
      path: path.join(resourceDirectory, 'xml/data_extraction_rules.xml'),
    });
    rmSync(resourceDirectory, { recursive: true });

    expect(rules['data-extraction-rules'][mode][0].exclude).toEqual(
      expect.arrayContaining([
        { $: { domain: 'root', path: '.' } },
        { $: { domain: 'file', path: '.' } },
        { $: { domain: 'database', path: '.' } },
        { $: { domain: 'sharedpref', path: '.' } },
        { $: { domain: 'external', path: '.' } },
      ]),
    );
  });

  test('requests only the permissions that a feature uses', () => {
    expect(listAndroidPermissions()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_CALENDAR',
    ]);
  });

  test.each([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'DOWNLOAD_WITHOUT_NOTIFICATION',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('removes %s from the merged manifest', (permission) => {
    expect(listAndroidPermissions('remove')).toContain(permission);
  });
});

describe('iOS', () => {
  // A build phase of expo-dev-client deletes this key from release builds.
  const { NSLocalNetworkUsageDescription: _debugText, ...permissionTexts } = Object.fromEntries(
    Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription')),
  );

  test('has no push entitlement', () => {
    expect(entitlements).toEqual({});
  });

  test('has no background mode', () => {
    expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('forbids unencrypted internet requests', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('declares no camera, microphone, reminders or background location access', () => {
    expect(Object.keys(permissionTexts).sort()).toEqual([
      'NSCalendarsUsageDescription',
      'NSCalendarsWriteOnlyAccessUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      // The App Store requires this text of every app that links expo-location.
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('has the same English permission texts in Info.plist and in its locale file', () => {
    expect(permissionTexts).toEqual(english.ios);
  });

  test('has each permission text in French', () => {
    expect(config.locales.fr).toBe('./src/locales/native/fr.json');
    expect(Object.keys(french.ios)).toEqual(Object.keys(english.ios));
  });
});

test('the netinfo reachability probe is off', () => {
  createNetworkAdapter();

  expect(jest.mocked(configure).mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test('the sitemap route is off', () => {
  expect(config.extra.router.sitemap).toBe(false);
});

test('every referenced asset exists', () => {
  const assetPaths = JSON.stringify(config).match(/\.\/assets\/[^"]+/g);

  expect(assetPaths.filter((assetPath) => !existsSync(assetPath))).toEqual([]);
});

test('a release build fails on a feed URL without HTTPS', () => {
  expect(() => introspectReleaseConfig('http://centre.example/app')).toThrow(
    'EXPO_PUBLIC_FEED_URL must start with "https://"',
  );
});
