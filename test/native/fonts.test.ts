import { readFileSync } from 'node:fs';
import { create } from 'fontkit';
import { FONTS } from '../../src/ui/theme/typography';
import {
  ANDROID_BUILD_SCRIPT,
  IOS_INFO_PLIST,
  listXcodeInputPaths,
  readPlist,
  readText,
  resolvePath,
} from './projectFiles';

describe.each(Object.values(FONTS))('%s', fontFamily => {
  const fontPath = resolvePath(`assets/fonts/${fontFamily}.ttf`);

  test('is the PostScript name of its file', () => {
    expect(create(readFileSync(fontPath))).toHaveProperty('postscriptName', fontFamily);
  });

  test('is copied into the iOS app', () => {
    expect(listXcodeInputPaths()).toContain(fontPath);
  });

  test('is registered in Info.plist', () => {
    expect(readPlist(IOS_INFO_PLIST).UIAppFonts).toContain(`${fontFamily}.ttf`);
  });

  test('has its license copied into the iOS app', () => {
    const [typefaceName] = fontFamily.split('-');

    expect(listXcodeInputPaths()).toContain(
      resolvePath(`assets/fonts/${typefaceName}-LICENSE.txt`),
    );
  });
});

test('Android packages the shared assets directory', () => {
  expect(readText(ANDROID_BUILD_SCRIPT)).toContain('main.assets.srcDirs = ["../../assets"]');
});
