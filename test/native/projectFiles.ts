import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PBXFileReference, XcodeProject, type PBXNativeTarget } from '@bacons/xcode';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { parse, type PlistObject } from 'plist';

export const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
export const ANDROID_RESOURCES = 'android/app/src/main/res';
export const ANDROID_ACTIVITY = 'android/app/src/main/java/org/probabilitylab/app/MainActivity.kt';
export const ANDROID_BUILD_SCRIPT = 'android/app/build.gradle';
export const IOS_INFO_PLIST = 'ios/ProbabilityLab/Info.plist';
export const IOS_ASSET_CATALOG = 'ios/ProbabilityLab/Images.xcassets';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

export function resolvePath(relativePath: string) {
  return path.join(PROJECT_ROOT, relativePath);
}

export function readText(filePath: string) {
  return readFileSync(resolvePath(filePath), 'utf8');
}

export function listFiles(directory: string, extension: string) {
  return readdirSync(resolvePath(directory), { encoding: 'utf8', recursive: true })
    .filter(fileName => fileName.endsWith(extension))
    .map(fileName => `${directory}/${fileName}`);
}

export function readPlist(filePath: string) {
  return parse(readText(filePath)) as PlistObject;
}

/** Returns each matching element's attributes, with its text content as `text`. */
export function readXmlElements(filePath: string, tagName: string, parentTagName?: string) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return [...parser.parseFromString(readText(filePath), 'text/xml').getElementsByTagName(tagName)]
    .filter(element => !parentTagName || element.parentNode?.nodeName === parentTagName)
    .map((element): Record<string, string> => ({
      ...Object.fromEntries([...element.attributes].map(({ name, value }) => [name, value])),
      text: element.textContent ?? '',
    }));
}

/** Maps the `name` of each matching element in an Android resource file to its text. */
export function readAndroidValues(resourcePath: string, tagName: string) {
  const elements = readXmlElements(`${ANDROID_RESOURCES}/${resourcePath}`, tagName);
  return Object.fromEntries(elements.map(({ name, text }) => [name, text]));
}

export function readXcodeTarget(): PBXNativeTarget {
  const project = XcodeProject.open(resolvePath('ios/ProbabilityLab.xcodeproj/project.pbxproj'));
  const target = project.rootObject.getMainAppTarget('ios');
  if (target === null) {
    throw new Error('project.pbxproj has no iOS application target');
  }
  return target;
}

/** Returns the absolute paths of the files that Xcode compiles or copies into the app. */
export function listXcodeInputPaths() {
  const target = readXcodeTarget();
  return [target.getSourcesBuildPhase(), target.getResourcesBuildPhase()]
    .flatMap(buildPhase => buildPhase.props.files.map(buildFile => buildFile.props.fileRef))
    .filter(PBXFileReference.is)
    .map(fileReference => path.resolve(fileReference.getRealPath()));
}
