import assert from 'node:assert/strict';
import {test} from 'node:test';
import sharp from 'sharp';
import {MAX_IMAGE_BYTES} from '#core/limits';
import {DAY} from '#core/time';
import {formWith, plainImage, uploadImage} from '../../testing/images.js';
import {tally, times} from '../../testing/registration.js';
import {startServer} from '../../testing/server.js';
import {attachUploads} from './attachUploads.js';
import {DAILY_UPLOADS, storeImage} from './store.js';

const UPLOAD = ['POST', '/uploads'];

async function start(t) {
  const server = await startServer(t);
  const ana = await server.signUp('Ana');
  const roundTrip = async image => {
    const reply = await fetch(server.url + (await uploadImage(ana, await image.toBuffer())));
    return {headers: reply.headers, stored: sharp(Buffer.from(await reply.arrayBuffer()))};
  };
  return {...server, ana, roundTrip};
}

test('a photo is served to anyone upright, smaller and without its metadata', async t => {
  const {roundTrip} = await start(t);
  const sideways = plainImage(4000, 2000)
    .withMetadata({orientation: 6})
    .withExifMerge({IFD3: {GPSLatitudeRef: 'S', GPSLatitude: '25/1 17/1 0/1'}})
    .jpeg();
  const {headers, stored} = await roundTrip(sideways);

  const {format, width, height, exif, icc, orientation} = await stored.metadata();
  assert.deepEqual([format, width, height], ['jpeg', 800, 1600]);
  assert.equal(exif ?? icc ?? orientation, undefined);
  assert.equal(headers.get('content-type'), 'image/jpeg');
  assert.equal(headers.get('cache-control'), 'private, max-age=86400');
});

test('a small PNG or WebP keeps its size, and its clear parts turn white', async t => {
  const {roundTrip} = await start(t);
  for (const format of ['png', 'webp']) {
    const {stored} = await roundTrip(plainImage(30, 20, '#0000').toFormat(format));
    const {data, info} = await stored.raw().toBuffer({resolveWithObject: true});
    assert.deepEqual([info.width, info.height, data[0]], [30, 20, 255]);
  }
});

test('whatever is not a whole JPEG, PNG or WebP is refused, whatever it is called', async t => {
  const {ana} = await start(t);
  const jpeg = await plainImage(900, 900).jpeg().toBuffer();
  for (const bytes of [
    '',
    'only words',
    '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>',
    await plainImage(8, 8).gif().toBuffer(),
    jpeg.subarray(0, 20),
    jpeg.subarray(0, jpeg.length / 2),
  ]) {
    await ana.refused('not_an_image', ...UPLOAD, formWith(bytes));
  }
});

test('the limits are 10 MB, whether or not it is declared, and 210 megapixels', async t => {
  const {ana, url} = await start(t);
  const jpeg = await plainImage(8, 8).jpeg().toBuffer();
  const padded = size => Buffer.concat([jpeg], size);
  await uploadImage(ana, padded(MAX_IMAGE_BYTES));
  await ana.refused('image_too_large', ...UPLOAD, formWith(padded(MAX_IMAGE_BYTES + 1)));
  await ana.refused('image_too_large', ...UPLOAD, formWith(padded(2 * MAX_IMAGE_BYTES)));

  const headers = {authorization: `Bearer ${await ana.token()}`};
  const body = formWith(padded(2 * MAX_IMAGE_BYTES));
  const declared = new Request(`${url}/uploads`, {method: 'POST', headers, body});
  const chunked = new Request(declared, {body: declared.clone().body, duplex: 'half'});
  for (const request of [chunked, declared]) assert.equal((await fetch(request)).status, 413);

  const huge = Buffer.from(jpeg);
  const heightAndWidth = huge.indexOf('ffc0', 'hex') + 5;
  huge.writeUInt16BE(21_001, heightAndWidth);
  huge.writeUInt16BE(10_000, heightAndWidth + 2);
  await ana.refused('image_too_large', ...UPLOAD, formWith(huge));
});

test('a request with no file, a broken form or no session is refused', async t => {
  const {ana, visitor} = await start(t);
  await visitor.refused('unauthenticated', ...UPLOAD, formWith('x'));
  await visitor.refused('not_found', 'GET', `/uploads/${'a'.repeat(22)}.jpg`);
  await visitor.refused('not_found', 'GET', '/uploads/%00.jpg');
  for (const body of [undefined, {file: 'x'}, formWith('x', 'photo')]) {
    const {fields} = await ana.refused('invalid_input', ...UPLOAD, body);
    assert.deepEqual(fields, {file: 'required'});
  }

  const cutShort = '--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
  for (const type of ['multipart/form-data', 'multipart/form-data; boundary=b']) {
    await ana.refused('malformed_request', ...UPLOAD, cutShort, {headers: {'content-type': type}});
  }
});

test('the daily quota holds under parallel uploads, for each user apart', async t => {
  const {ana, ctx, clock, signUp} = await start(t);
  const png = await plainImage(8, 8).png().toBuffer();
  await Promise.all(times(DAILY_UPLOADS - 2, () => storeImage(ctx, ana.id, png)));

  const calls = times(5, () => ana.call(...UPLOAD, formWith(png)));
  assert.deepEqual(await tally(calls), {200: 2, upload_quota: 3});
  assert.equal((await ana.call(...UPLOAD, formWith(png))).headers['retry-after'], '86400');
  await uploadImage(await signUp('Beto'));
  clock.advance(DAY);
  await uploadImage(ana);
});

test("a record takes the user's own uploads, and those that it already holds", async t => {
  const {ana, ctx, signUp} = await start(t);
  const [own, foreign] = [await uploadImage(ana), await uploadImage(await signUp('Beto'))];
  const fields = {coverUrl: own, photoUrl: null, imageUrls: [own, foreign]};

  await assert.rejects(attachUploads(ctx, ana, fields), {
    details: {fields: {imageUrls: 'unknown_upload'}},
  });
  await attachUploads(ctx, ana, fields, [foreign]);
});

test("a modern camera's photo is taken", async t => {
  const {ana, app} = await start(t);
  const url = await uploadImage(
    ana,
    await plainImage(9248, 6936).jpeg({optimiseCoding: false}).toBuffer(),
  );
  const {width, height} = await sharp((await app.inject(url)).rawPayload).metadata();
  assert.deepEqual([width, height], [1600, 1200]);
});
