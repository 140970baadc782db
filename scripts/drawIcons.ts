import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { BRAND_RED, MARK_PATH, MARK_SIZE } from '@liftlane/core/brand';
import sharp, { type Sharp } from 'sharp';

const IOS_ASSETS = 'ios/Liftlane/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const NOTICE = '<!-- Written by `npm run icons` from core/brand.ts. -->';

const RED_SQUARE = `<rect width="100%" height="100%" fill="${BRAND_RED}"/>`;
const RED_DISC = `<circle cx="50%" cy="50%" r="50%" fill="${BRAND_RED}"/>`;

/** `share` is how much of the picture's width the mark's own square takes. */
function drawMark(pixels: number, backdrop = '', share = 1): Sharp {
  const side = MARK_SIZE / share;
  const margin = (side - MARK_SIZE) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">
    ${backdrop}
    <path d="${MARK_PATH}" fill="white" fill-rule="evenodd" transform="translate(${margin} ${margin})"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png();
}

async function write(path: string, content: string | Sharp): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
}

async function describeIosAsset(name: string, contents: object): Promise<void> {
  const info = { author: 'xcode', version: 1 };
  const json = JSON.stringify({ ...contents, info }, null, 2);
  await write(`${IOS_ASSETS}/${name}/Contents.json`, `${json}\n`);
}

async function writeIosIcon(): Promise<void> {
  // Xcode derives the smaller sizes. The App Store refuses an icon with an alpha channel.
  const icon = drawMark(1024, RED_SQUARE).removeAlpha();
  const filename = 'icon.png';
  await write(`${IOS_ASSETS}/AppIcon.appiconset/${filename}`, icon);
  await describeIosAsset('AppIcon.appiconset', {
    images: [
      { filename, idiom: 'universal', platform: 'ios', size: '1024x1024' },
    ],
  });
}

async function writeIosLaunchMark(): Promise<void> {
  const points = 160;
  const images = [];
  for (const scale of [2, 3]) {
    const filename = `mark@${scale}x.png`;
    await write(
      `${IOS_ASSETS}/Mark.imageset/${filename}`,
      drawMark(points * scale),
    );
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  await describeIosAsset('Mark.imageset', { images });
}

async function writeIosColor(): Promise<void> {
  const [red, green, blue] = [1, 3, 5].map(
    at => `0x${BRAND_RED.slice(at, at + 2)}`,
  );
  const components = { red, green, blue, alpha: '1.000' };
  await describeIosAsset('Brand.colorset', {
    colors: [
      { idiom: 'universal', color: { 'color-space': 'srgb', components } },
    ],
  });
}

/** For the adaptive icon and the launch screen, which both crop it to a circle. */
async function writeAndroidMark(): Promise<void> {
  const margin = 0.38 * MARK_SIZE;
  const side = MARK_SIZE + 2 * margin;
  await write(
    `${ANDROID_RESOURCES}/drawable/mark.xml`,
    `${NOTICE}
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="${side}"
    android:viewportHeight="${side}">
    <group android:translateX="${margin}" android:translateY="${margin}">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="${MARK_PATH}" />
    </group>
</vector>
`,
  );
}

/** Android 7 has no adaptive icons. */
async function writeAndroid7Icons(): Promise<void> {
  const sizes = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
  for (const [density, pixels] of Object.entries(sizes)) {
    await write(
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      drawMark(pixels, RED_DISC, 0.85),
    );
  }
}

async function writeAndroidColor(): Promise<void> {
  await write(
    `${ANDROID_RESOURCES}/values/colors.xml`,
    `${NOTICE}
<resources>
    <color name="brand">${BRAND_RED}</color>
</resources>
`,
  );
}

await writeIosIcon();
await writeIosLaunchMark();
await writeIosColor();
await writeAndroidMark();
await writeAndroid7Icons();
await writeAndroidColor();
await write('android/play-store-icon.png', drawMark(512, RED_SQUARE));
