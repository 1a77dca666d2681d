import { mkdir, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';

const APPS_DIRECTORY = join(import.meta.dirname, '../../apps');
const ANDROID_RESOURCES = 'mobile/android/app/src/main/res';
const IOS_ASSETS = 'mobile/ios/Placard/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** An adaptive icon's layers are 108 dp, of which launchers show the central 72. */
const ADAPTIVE_VIEW_BOX = '-256 -256 1536 1536';

/** Each variant is the source SVG with a style sheet and, optionally, another viewBox. */
const VARIANTS = {
  square: { css: '' },
  rounded: { css: '#artwork { clip-path: url(#rounded) }' },
  foreground: { css: '#background { display: none }', viewBox: ADAPTIVE_VIEW_BOX },
  monochrome: { css: '#background, #card { display: none }', viewBox: ADAPTIVE_VIEW_BOX },
};

const source = await readFile(join(APPS_DIRECTORY, 'shared/assets/icon.svg'), 'utf8');

async function writeIcon(path: string, size: number, variant: { css: string; viewBox?: string }) {
  let svg = source.replace('</svg>', `<style>${variant.css}</style></svg>`);
  if (variant.viewBox) svg = svg.replace(/viewBox="[^"]+"/, `viewBox="${variant.viewBox}"`);
  const image = sharp(Buffer.from(svg)).resize(size, size);
  // The App Store rejects an icon that has an alpha channel.
  if (variant === VARIANTS.square) image.removeAlpha();

  const outputPath = join(APPS_DIRECTORY, path);
  await mkdir(dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const prefix = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
  await writeIcon(`${prefix}.png`, 48 * scale, VARIANTS.rounded);
  await writeIcon(`${prefix}_foreground.png`, 108 * scale, VARIANTS.foreground);
  await writeIcon(`${prefix}_monochrome.png`, 108 * scale, VARIANTS.monochrome);
}
await writeIcon(`${IOS_ASSETS}/AppIcon.appiconset/icon-1024.png`, 1024, VARIANTS.square);
await writeIcon(`${IOS_ASSETS}/LaunchIcon.imageset/launch-icon.png`, 360, VARIANTS.rounded);
await writeIcon('web/public/icon-180.png', 180, VARIANTS.square);
await writeIcon('web/public/icon-192.png', 192, VARIANTS.rounded);
await writeIcon('web/public/icon-512.png', 512, VARIANTS.square);
