import { existsSync } from 'node:fs';
import { displayName, name as componentName } from '../../app.json';
import { version } from '../../package.json';
import {
  ANDROID_BUILD_SCRIPT,
  IOS_INFO_PLIST,
  listFiles,
  listXcodeInputPaths,
  readPlist,
  readText,
  readXcodeTarget,
  resolvePath,
} from './projectFiles';

test('builds only files that exist', () => {
  expect(listXcodeInputPaths().filter(inputPath => !existsSync(inputPath))).toEqual([]);
});

test.each(listFiles('ios/ProbabilityLab', '.swift'))('compiles %s', filePath => {
  expect(listXcodeInputPaths()).toContain(resolvePath(filePath));
});

test('has the display name of app.json', () => {
  expect(readPlist(IOS_INFO_PLIST).CFBundleDisplayName).toBe(displayName);
});

test('starts the component that app.json names', () => {
  expect(readText('ios/ProbabilityLab/SceneDelegate.swift')).toContain(
    `withModuleName: "${componentName}"`,
  );
});

test.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
  '%s includes portrait and landscape',
  key => {
    expect(readPlist(IOS_INFO_PLIST)[key]).toEqual(
      expect.arrayContaining([
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ]),
    );
  },
);

const { buildConfigurations } = readXcodeTarget().props.buildConfigurationList.props;

describe.each(buildConfigurations.map(({ props }) => props))('$name', ({ buildSettings }) => {
  test('has the identifier of the Android app', () => {
    expect(readText(ANDROID_BUILD_SCRIPT)).toContain(
      `applicationId "${buildSettings.PRODUCT_BUNDLE_IDENTIFIER}"`,
    );
  });

  test('has the version of package.json', () => {
    expect(buildSettings.MARKETING_VERSION).toBe(version);
  });

  test('targets iPhone and iPad', () => {
    expect(buildSettings.TARGETED_DEVICE_FAMILY).toBe('1,2');
  });
});
