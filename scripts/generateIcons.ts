// Generates the app icons and launch images of both native projects from assets/icon.
import { readFileSync, writeFileSync } from 'node:fs';
import { DOMParser, type Element } from '@xmldom/xmldom';
import sharp, { type Sharp } from 'sharp';

type LayerName = 'foreground' | 'monochrome';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_CATALOG = 'ios/ProbabilityLab/Images.xcassets';

const BACKGROUND_COLOR = '#4B3FD6';
const CIRCULAR_BACKGROUND = `<circle cx="60" cy="60" r="40" fill="${BACKGROUND_COLOR}"/>`;
// A layer is an adaptive icon's 120-unit canvas, of which the central two thirds are visible.
const CANVAS_SIZE = 120;
const VISIBLE_VIEW_BOX = '20 20 80 80';

const ANDROID_LEGACY_ICON_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const IOS_ICON_SIZE = 1024;
const IOS_LAUNCH_ICON_SIZE = 160;

function readPaths(layerName: LayerName): Element[] {
  const svg = readFileSync(`assets/icon/${layerName}.svg`, 'utf8');
  return [...new DOMParser().parseFromString(svg, 'image/svg+xml').getElementsByTagName('path')];
}

function renderLayer(layerName: LayerName, pixelSize: number, backgroundElement = ''): Sharp {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="${VISIBLE_VIEW_BOX}">
      ${backgroundElement}${readPaths(layerName).join('')}
    </svg>`;
  return sharp(Buffer.from(svg));
}

function formatVectorPath(path: Element): string {
  const fillType = path.getAttribute('fill-rule') === 'evenodd' ? 'evenOdd' : 'nonZero';
  return `    <path
        android:fillColor="${path.getAttribute('fill')}"
        android:fillType="${fillType}"
        android:pathData="${path.getAttribute('d')}" />`;
}

function writeVectorDrawable(layerName: LayerName): void {
  const xml = `<!-- Generated from assets/icon/${layerName}.svg by \`npm run icons\`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="${CANVAS_SIZE}"
    android:viewportHeight="${CANVAS_SIZE}">
${readPaths(layerName).map(formatVectorPath).join('\n')}
</vector>
`;
  writeFileSync(`${ANDROID_RESOURCE_DIRECTORY}/drawable/ic_launcher_${layerName}.xml`, xml);
}

async function writeAndroidIcons(): Promise<void> {
  writeVectorDrawable('foreground');
  writeVectorDrawable('monochrome');
  // Android 7 has no adaptive icons.
  for (const [density, pixelSize] of Object.entries(ANDROID_LEGACY_ICON_SIZES)) {
    await renderLayer('foreground', pixelSize, CIRCULAR_BACKGROUND).toFile(
      `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher.png`,
    );
  }
}

async function writeIosIcons(): Promise<void> {
  const iconSetDirectory = `${IOS_ASSET_CATALOG}/AppIcon.appiconset`;
  // The App Store rejects a default icon that has an alpha channel.
  await renderLayer('foreground', IOS_ICON_SIZE)
    .flatten({ background: BACKGROUND_COLOR })
    .toFile(`${iconSetDirectory}/AppIcon.png`);
  // iOS draws its own background behind the dark icon, and tints the grayscale one.
  await renderLayer('foreground', IOS_ICON_SIZE).toFile(`${iconSetDirectory}/AppIcon-dark.png`);
  await renderLayer('monochrome', IOS_ICON_SIZE)
    .flatten({ background: 'black' })
    .toFile(`${iconSetDirectory}/AppIcon-tinted.png`);

  for (const scale of [2, 3]) {
    await renderLayer('foreground', IOS_LAUNCH_ICON_SIZE * scale, CIRCULAR_BACKGROUND).toFile(
      `${IOS_ASSET_CATALOG}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    );
  }
}

writeAndroidIcons().then(writeIosIcons);
