import path from 'node:path';
import { displayName, name as componentName } from '../../app.json';
import { version } from '../../package.json';
import {
  ANDROID_ACTIVITY,
  ANDROID_BUILD_SCRIPT,
  ANDROID_MANIFEST,
  ANDROID_RESOURCES,
  listFiles,
  readAndroidValues,
  readText,
  readXmlElements,
} from './projectFiles';

function listResourceIds(filePath: string) {
  const { dir, name: fileName } = path.parse(filePath);
  const [directoryType] = path.basename(dir).split('-');
  if (directoryType !== 'values') {
    return [`@${directoryType}/${fileName}`];
  }
  return ['bool', 'color', 'string', 'style'].flatMap(type =>
    readXmlElements(filePath, type).map(({ name }) => `@${type}/${name}`),
  );
}

/** Omits the framework's resources (`@android:`) and AppCompat's (`abc_`). */
function listResourceReferences(filePath: string) {
  return readXmlElements(filePath, '*')
    .flatMap(element => Object.values(element))
    .filter(value => /^@\w+\/(?!abc_)/.test(value));
}

test.each(listFiles('android/app/src', '.xml'))(
  '%s references only defined resources',
  filePath => {
    const definedIds = listFiles(ANDROID_RESOURCES, '.xml').flatMap(listResourceIds);

    expect(listResourceReferences(filePath).filter(id => !definedIds.includes(id))).toEqual([]);
  },
);

test('has the display name of app.json', () => {
  expect(readAndroidValues('values/strings.xml', 'string').app_name).toBe(displayName);
});

test('has the version of package.json', () => {
  expect(readText(ANDROID_BUILD_SCRIPT)).toContain(`versionName "${version}"`);
});

test('starts the component that app.json names', () => {
  expect(readText(ANDROID_ACTIVITY)).toContain(
    `getMainComponentName(): String = "${componentName}"`,
  );
});

test('installs RNScreensFragmentFactory before fragments are restored', () => {
  expect(readText(ANDROID_ACTIVITY)).toMatch(
    /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/,
  );
});

test('does not lock the orientation', () => {
  const [activity] = readXmlElements(ANDROID_MANIFEST, 'activity');

  expect(activity).not.toHaveProperty('android:screenOrientation');
});

test('draws edge to edge', () => {
  expect(readText('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
});

test('signs a release with the release configuration', () => {
  const match = readText(ANDROID_BUILD_SCRIPT).match(/release \{[^}]*signingConfig = (.+)/);

  expect(match?.[1]).toBe('signingConfigs.findByName("release")');
});
