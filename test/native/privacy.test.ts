import { DATABASE_DIRECTORY_NAME } from '../../src/device/databaseLocation';
import {
  ANDROID_MANIFEST,
  ANDROID_RESOURCES,
  IOS_INFO_PLIST,
  listXcodeInputPaths,
  readPlist,
  readText,
  readXmlElements,
  resolvePath,
} from './projectFiles';

const PRIVACY_MANIFEST = 'ios/ProbabilityLab/PrivacyInfo.xcprivacy';

describe('Android', () => {
  test('requests no permission in the main manifest', () => {
    expect(readXmlElements(ANDROID_MANIFEST, 'uses-permission')).toEqual([]);
  });

  test.each(['permission', 'uses-permission', 'uses-permission-sdk-23'])(
    'removes every merged <%s> from the release manifest',
    tagName => {
      expect(readXmlElements('android/app/src/release/AndroidManifest.xml', tagName)).toEqual([
        { 'tools:node': 'removeAll', text: '' },
      ]);
    },
  );

  test.each(['debug', 'debugOptimized'])('requests only INTERNET in a %s build', buildType => {
    const permissions = readXmlElements(
      `android/app/src/${buildType}/AndroidManifest.xml`,
      'uses-permission',
    );

    expect(permissions).toMatchObject([{ 'android:name': 'android.permission.INTERNET' }]);
  });

  test('disables backup in the manifest', () => {
    expect(readXmlElements(ANDROID_MANIFEST, 'application')).toMatchObject([
      {
        'android:allowBackup': 'false',
        'android:dataExtractionRules': '@xml/data_extraction_rules',
        'android:fullBackupContent': 'false',
      },
    ]);
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes the database from %s', section => {
    const exclusions = readXmlElements(
      `${ANDROID_RESOURCES}/xml/data_extraction_rules.xml`,
      'exclude',
      section,
    );

    expect(exclusions).toContainEqual({ domain: 'database', path: '.', text: '' });
  });
});

describe('iOS', () => {
  test('has no usage description', () => {
    const keys = Object.keys(readPlist(IOS_INFO_PLIST));

    expect(keys.filter(key => key.endsWith('UsageDescription'))).toEqual([]);
  });

  test('declares no data collection and no tracking', () => {
    expect(readPlist(PRIVACY_MANIFEST)).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });

  test('copies the privacy manifest into the app', () => {
    expect(listXcodeInputPaths()).toContain(resolvePath(PRIVACY_MANIFEST));
  });

  test('excludes from backup the directory that JavaScript opens', () => {
    expect(readText('ios/ProbabilityLab/AppDelegate.swift')).toMatch(
      new RegExp(
        `databaseDirectoryName = "${DATABASE_DIRECTORY_NAME}".*isExcludedFromBackup = true`,
        's',
      ),
    );
  });
});
