// Writes every picture and font file that the app ships. The results are committed.
import fs from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import subsetFont from 'subset-font';
import {categoryLooks} from '../../app/src/theme.js';
import {fromRoot} from '../lib/paths.js';
import * as shapes from './shapes.js';

const INTER = fromRoot('node_modules/@expo-google-fonts/inter');
const ANDROID_RES = 'android/app/src/main/res';
const IOS_IMAGES = 'ios/LocalPlans/Images.xcassets';
const WEIGHTS = {Regular: 400, Medium: 500, SemiBold: 600, Bold: 700};
// Latin with its accents, Guaraní's ẽ ỹ g̃ ʼ, punctuation, and the signs ₲ € → −.
const WEB_CHARACTERS = [
  [0x20, 0x17f],
  [0x2bb, 0x2bc],
  [0x300, 0x30c],
  [0x1ebc, 0x1ebd],
  [0x1ef8, 0x1ef9],
  [0x2009, 0x203a],
  [0x20ac, 0x20b2],
  [0x2190, 0x2193],
  [0x2212, 0x2212],
].flatMap(([first, last]) => Array.from({length: last - first + 1}, (_, step) => first + step));

async function write(name, content) {
  const file = fromRoot('app', name);
  await fs.mkdir(path.dirname(file), {recursive: true});
  await fs.writeFile(file, content);
}

const render = (svg, scale) => sharp(Buffer.from(svg), {density: 72 * scale});

async function writeAtEveryScale(name, svg) {
  for (const scale of [1, 2, 3]) {
    const png = await render(svg, scale).png({compressionLevel: 9}).toBuffer();
    await write(`${name}${scale === 1 ? '' : `@${scale}x`}.png`, png);
  }
}

async function writeOpaqueIcon(name, pixels) {
  await write(
    name,
    await render(shapes.appIcon(), pixels / 64)
      .removeAlpha()
      .png()
      .toBuffer(),
  );
}

async function writeWebFont(family, font, codes) {
  const subset = await subsetFont(font, String.fromCodePoint(...codes), {targetFormat: 'woff2'});
  await write(`public/fonts/${family}.woff2`, subset);
}

async function writePictures() {
  for (const name of ['doodles', 'logo']) {
    await write(`src/assets/${name}.svg`, shapes[name]());
    // For the server's public pages, which need a name with no hash in it.
    await write(`public/${name}.svg`, shapes[name]());
    await writeAtEveryScale(`src/assets/${name}`, shapes[name]());
  }
  for (const [category, mark] of Object.entries(categoryLooks)) {
    await writeAtEveryScale(`src/assets/pins/${category}`, shapes.marker(mark, 44));
    await writeAtEveryScale(`src/assets/pins/${category}-selected`, shapes.marker(mark, 56));
  }
  const preview = shapes.linkPreview(`${INTER}/700Bold/Inter_700Bold.ttf`);
  await write('public/preview.png', await render(preview, 1).removeAlpha().png().toBuffer());
}

async function writeIcons() {
  await write('public/favicon.svg', shapes.appIcon(14));
  await writeOpaqueIcon('public/apple-touch-icon.png', 180);

  await writeOpaqueIcon(`${IOS_IMAGES}/AppIcon.appiconset/icon.png`, 1024);
  await writeAtEveryScale(`${IOS_IMAGES}/LaunchLogo.imageset/logo`, shapes.launchLogo());

  const beforeAdaptiveIcons = await render(shapes.appIcon(14), 3).png().toBuffer();
  await write(`${ANDROID_RES}/mipmap-xxxhdpi/ic_launcher.png`, beforeAdaptiveIcons);
  await write(`${ANDROID_RES}/drawable/ic_launcher_foreground.xml`, shapes.adaptiveIconFront());
  await write(`${ANDROID_RES}/drawable/ic_notification.xml`, shapes.notificationIcon());
}

async function writeFonts() {
  for (const [name, weight] of Object.entries(WEIGHTS)) {
    const font = await fs.readFile(`${INTER}/${weight}${name}/Inter_${weight}${name}.ttf`);
    await write(`assets/fonts/Inter-${name}.ttf`, font);
    await writeWebFont(`Inter-${name}`, font, WEB_CHARACTERS);
  }
  for (const folder of ['assets/fonts', 'public/fonts']) {
    await write(`${folder}/OFL.txt`, await fs.readFile(`${INTER}/LICENSE_FONT`));
  }

  const iconFont = await fs.readFile(shapes.ICON_FONT);
  await write('assets/fonts/Ionicons.ttf', iconFont);
  // The app draws no brand logos and none of the sharp style, which are half of the font.
  const icons = Object.entries(shapes.ICON_CODES).filter(([name]) => !/^logo-|-sharp$/.test(name));
  const iconCodes = icons.map(([, code]) => code);
  await writeWebFont('Ionicons', iconFont, iconCodes);
}

await Promise.all([writePictures(), writeIcons(), writeFonts()]);
