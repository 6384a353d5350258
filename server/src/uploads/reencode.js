import {createReadStream} from 'node:fs';
import {buffer} from 'node:stream/consumers';
import sharp from 'sharp';
import {MAX_IMAGE_PIXELS, MAX_IMAGE_SIDE} from '#core/limits';
import {Refusal} from '#core/refusals';
import {createGate} from '../createGate.js';

// How JPEG, PNG and WebP files begin. sharp reads much else, SVG included, and is never shown it.
const SIGNATURES = /^(?:ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

// Other images are read a few rows at a time, but a progressive one is held whole in memory.
const MAX_PROGRESSIVE_PIXELS = 65_000_000;

const decoding = createGate({atOnce: 1, waiting: 50});
sharp.concurrency(1);
sharp.cache(false);

function unreadable() {
  throw new Refusal('not_an_image');
}

/** Gives the image in a file as an upright JPEG of bounded size, with no metadata. */
export async function reencode(path) {
  const start = await buffer(createReadStream(path, {end: 11}));
  if (!SIGNATURES.test(start.toString('hex'))) unreadable();

  // Cameras write many harmless flaws, so only a file that is cut short fails.
  const image = sharp(path, {failOn: 'truncated', limitInputPixels: false});
  const {width, height, isProgressive} = await image.metadata().catch(unreadable);
  if (width * height > (isProgressive ? MAX_PROGRESSIVE_PIXELS : MAX_IMAGE_PIXELS))
    throw new Refusal('image_too_large');

  return decoding(() =>
    image
      .autoOrient()
      .resize(MAX_IMAGE_SIDE, MAX_IMAGE_SIDE, {fit: 'inside', withoutEnlargement: true})
      .flatten({background: 'white'})
      .jpeg({quality: 82})
      .toBuffer()
      .catch(unreadable),
  );
}
