import sharp from 'sharp';
import {
  ANDROID_RESOURCES,
  IOS_ASSET_CATALOG,
  readText,
  readXmlElements,
  resolvePath,
} from './projectFiles';

const IOS_ICON_SET = `${IOS_ASSET_CATALOG}/AppIcon.appiconset`;

/** Returns the diameter of the centered circle that holds every visible pixel, over the width. */
async function measureRelativeDiameter(svgPath: string) {
  const { data, info } = await sharp(resolvePath(svgPath))
    .extractChannel('alpha')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const center = (info.width - 1) / 2;
  const radii = [...data].map((alpha, index) =>
    alpha === 0
      ? 0
      : Math.hypot((index % info.width) - center, Math.floor(index / info.width) - center),
  );
  return (2 * Math.max(...radii)) / info.width;
}

describe.each(['foreground', 'monochrome'])('Android %s layer', layerName => {
  const svgPath = `assets/icon/${layerName}.svg`;

  test('is part of the adaptive icon', () => {
    const layers = readXmlElements(
      `${ANDROID_RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`,
      layerName,
    );

    expect(layers).toMatchObject([{ 'android:drawable': `@drawable/ic_launcher_${layerName}` }]);
  });

  test('matches its SVG source', () => {
    const expectedPaths = readXmlElements(svgPath, 'path').map(({ d, fill }) => ({
      'android:fillColor': fill,
      'android:pathData': d,
    }));

    const paths = readXmlElements(
      `${ANDROID_RESOURCES}/drawable/ic_launcher_${layerName}.xml`,
      'path',
    );

    expect(paths).toMatchObject(expectedPaths);
  });

  test('fits the 66 dp safe zone of the 108 dp canvas', async () => {
    expect(await measureRelativeDiameter(svgPath)).toBeLessThanOrEqual(66 / 108);
  });
});

describe('iOS icon', () => {
  test('has default, dark and tinted appearances', () => {
    expect(JSON.parse(readText(`${IOS_ICON_SET}/Contents.json`)).images).toMatchObject([
      { filename: 'AppIcon.png' },
      { filename: 'AppIcon-dark.png', appearances: [{ value: 'dark' }] },
      { filename: 'AppIcon-tinted.png', appearances: [{ value: 'tinted' }] },
    ]);
  });

  test.each([
    ['AppIcon.png', false],
    ['AppIcon-dark.png', true],
    ['AppIcon-tinted.png', false],
  ])('%s is 1024 pixels square with hasAlpha=%s', async (fileName, hasAlpha) => {
    const metadata = await sharp(resolvePath(`${IOS_ICON_SET}/${fileName}`)).metadata();

    expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha });
  });
});
