import { DARK_COLORS, LIGHT_COLORS } from '../../src/ui/theme/colors';
import {
  ANDROID_MANIFEST,
  IOS_ASSET_CATALOG,
  IOS_INFO_PLIST,
  listFiles,
  readAndroidValues,
  readPlist,
  readText,
  readXmlElements,
} from './projectFiles';

interface ColorSetEntry {
  appearances?: { value: string }[];
  color: { components: { red: string; green: string; blue: string } };
}

/** Maps each appearance of an asset catalog color to its hexadecimal value. */
function readIosColors(colorSetName: string) {
  const contents = JSON.parse(
    readText(`${IOS_ASSET_CATALOG}/${colorSetName}.colorset/Contents.json`),
  );
  return Object.fromEntries(
    contents.colors.map(({ appearances, color }: ColorSetEntry) => {
      const { red, green, blue } = color.components;
      return [appearances?.[0].value ?? 'light', `#${red}${green}${blue}`.replaceAll('0x', '')];
    }),
  );
}

describe('Android', () => {
  test.each([
    ['values', LIGHT_COLORS],
    ['values-night', DARK_COLORS],
  ])('%s has the colors of the app theme', (directory, { background, primary }) => {
    expect(readAndroidValues(`${directory}/colors.xml`, 'color')).toMatchObject({
      background,
      primary,
    });
  });

  test('starts the activity in LaunchTheme', () => {
    expect(readXmlElements(ANDROID_MANIFEST, 'activity')).toMatchObject([
      { 'android:theme': '@style/LaunchTheme' },
    ]);
  });

  test('shows the icon on the app background in the Android 12 splash screen', () => {
    expect(readAndroidValues('values-v31/styles.xml', 'item')).toMatchObject({
      'android:windowSplashScreenAnimatedIcon': '@drawable/ic_launcher_foreground',
      'android:windowSplashScreenBackground': '@color/background',
    });
  });
});

describe('iOS', () => {
  test.each([
    ['Background', 'background'],
    ['Primary', 'primary'],
  ] as const)('%s has the colors of the app theme', (colorSetName, colorName) => {
    expect(readIosColors(colorSetName)).toEqual({
      light: LIGHT_COLORS[colorName],
      dark: DARK_COLORS[colorName],
    });
  });

  test('shows the icon on the app background', () => {
    expect(readPlist(IOS_INFO_PLIST).UILaunchScreen).toEqual({
      UIColorName: 'Background',
      UIImageName: 'LaunchIcon',
    });
  });

  test('has a file for every scale of LaunchIcon', () => {
    const imageSet = `${IOS_ASSET_CATALOG}/LaunchIcon.imageset`;
    const images: { filename: string }[] = JSON.parse(readText(`${imageSet}/Contents.json`)).images;

    expect(listFiles(imageSet, '.png')).toEqual(
      images.map(({ filename }) => `${imageSet}/${filename}`),
    );
  });
});
