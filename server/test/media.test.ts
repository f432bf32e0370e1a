import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { MAX_IMAGE_BYTES, mediaNameOf, postsApi } from '@textile/contract';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { DAY, HOUR, refusal, testServer } from './support';
import { draft, publish, swatch, uploadSwatch } from './support/posts';

async function setUp() {
  const server = await testServer();
  return { server, mei: await server.member('Mei'), files: () => readdir(path.join(server.dataDir, 'media')) };
}

const statusOf = async (url: string) => (await fetch(url, { method: 'HEAD' })).status;
const download = async (url: string) => Buffer.from(await (await fetch(url)).arrayBuffer());

describe('uploading', () => {
  test('a JPEG with a rotation tag and a GPS position comes back upright, with no metadata', async () => {
    const { mei } = await setUp();
    const whiteLeftHalf = await swatch(40, 40, 'black').extend({ left: 40, background: 'white' }).png().toBuffer();
    const photo = await sharp(whiteLeftHalf)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Make: 'Loomcam' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 26/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect(await sharp(photo).metadata()).toMatchObject({ orientation: 6, width: 80 });
    expect(photo.includes('Loomcam')).toBe(true);

    const stored = await download((await mei.upload(photo)).body.url);
    const { width, height, orientation, exif, xmp, icc } = await sharp(stored).metadata();
    expect({ width, height, orientation, exif, xmp, icc }).toEqual({ width: 40, height: 80 });
    const pixels = await sharp(stored).greyscale().raw().toBuffer();
    expect(pixels[0]).toBeGreaterThan(240);
    expect(pixels.at(-1)).toBeLessThan(15);
  });

  test('the content decides the type, the long edge is at most 2048, and the given name is dropped', async () => {
    const { mei } = await setUp();
    const { status, body } = await mei.upload(await swatch(300, 4096).png().toBuffer(), 'my secret.jpg');
    expect(status).toBe(201);
    expect(mediaNameOf(body.url)).toMatch(/^[\w-]{32}\.png$/);
    expect((await fetch(body.url)).headers.get('content-type')).toBe('image/png');
    expect(await sharp(await download(body.url)).metadata()).toMatchObject({ width: 150, height: 2048 });
  });

  test('anything but a whole JPEG or PNG is refused, and leaves no file', async () => {
    const { mei, files } = await setUp();
    const jpeg = await swatch(800, 800).jpeg().toBuffer();
    for (const content of [
      Buffer.alloc(0),
      Buffer.from('Price list'),
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      await swatch().gif().toBuffer(),
      await swatch().webp().toBuffer(),
      jpeg.subarray(0, jpeg.length / 2),
    ]) {
      expect(await mei.upload(content)).toMatchObject(
        refusal(400, 'invalid', { message: 'This is not a JPEG or PNG image' }),
      );
    }
    for (const body of [undefined, {}, new FormData()])
      expect(await mei.send('POST', '/media', body)).toMatchObject(refusal(400, 'invalid'));
    expect(await files()).toEqual([]);
  });

  test('10 MB fits, and one byte more is refused', async () => {
    const { mei } = await setUp();
    const jpeg = await swatch().jpeg().toBuffer();
    expect((await mei.upload(Buffer.concat([jpeg], MAX_IMAGE_BYTES))).status).toBe(201);
    for (const size of [MAX_IMAGE_BYTES + 1, 3 * MAX_IMAGE_BYTES]) {
      expect(await mei.upload(Buffer.concat([jpeg], size))).toMatchObject(
        refusal(413, 'too_large', { message: 'An image may be up to 10 MB' }),
      );
    }
  });

  test('a small file that claims a huge picture is refused before it is decoded', async () => {
    const { mei } = await setUp();
    const jpeg = await swatch().jpeg().toBuffer();
    const size = jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5;
    jpeg.writeUInt16BE(30_000, size);
    jpeg.writeUInt16BE(30_000, size + 2);
    expect(await mei.upload(jpeg)).toMatchObject(refusal(413, 'too_large'));
  });

  test('it takes a session', async () => {
    const { server } = await setUp();
    expect(await server.client().upload(await swatch().jpeg().toBuffer())).toMatchObject(
      refusal(401, 'unauthenticated'),
    );
  });
});

describe('attaching', () => {
  test('only the uploader attaches an image, and to one post', async () => {
    const { server, mei } = await setUp();
    const ivan = await server.member('Иван');
    const url = await uploadSwatch(mei);
    const attach = (member, link) => member.attempt(postsApi.publish, { body: draft({ imageUrls: [link] }) });
    const refused = refusal(400, 'invalid', { field: 'image' });

    expect(await attach(ivan, url)).toMatchObject(refused);
    expect(await attach(mei, 'https://elsewhere.example/cloth.jpg')).toMatchObject(refused);
    expect((await attach(mei, url)).status).toBe(201);
    expect(await attach(mei, url)).toMatchObject(refused);
    expect(await attach(ivan, url)).toMatchObject(refused);
    expect(await mei.all(postsApi.feed)).toHaveLength(1);
  });

  test('an image goes when an edit drops it, or with its post', async () => {
    const { mei, files } = await setUp();
    const [kept, dropped] = [await uploadSwatch(mei), await uploadSwatch(mei)];
    const post = await publish(mei, { imageUrls: [kept, dropped] });
    const params = { id: post.id };
    await mei.call(postsApi.edit, { params, body: { ...post, imageUrls: [kept] } });
    expect([await statusOf(kept), await statusOf(dropped)]).toEqual([200, 404]);
    await mei.call(postsApi.delete, { params });
    expect(await statusOf(kept)).toBe(404);
    expect(await files()).toEqual([]);
  });

  test('an upload that nothing shows is swept after two days', async () => {
    const { server, mei, files } = await setUp();
    const [attached, loose] = [await uploadSwatch(mei), await uploadSwatch(mei)];
    await publish(mei, { imageUrls: [attached] });
    server.clock.advance(2 * DAY - HOUR);
    await server.running.sweep();
    expect(await files()).toContain(mediaNameOf(loose));
    server.clock.advance(HOUR);
    await server.running.sweep();
    expect(await files()).toEqual([mediaNameOf(attached)]);
  });
});

test("a post's image loads only through a signed link, which outlasts a restart but not 48 hours", async () => {
  const { server, mei } = await setUp();
  const post = await publish(mei, { imageUrls: [await uploadSwatch(mei), await uploadSwatch(mei)] });
  const [first, second] = post.imageUrls.map((url) => new URL(url));
  const bare = first.origin + first.pathname;
  expect(await statusOf(bare)).toBe(404);
  expect(await statusOf(bare + second.search)).toBe(404);
  expect(await statusOf(first.href.replace('expires=', 'expires=9'))).toBe(404);

  await server.restart();
  server.clock.advance(23 * HOUR);
  expect(await statusOf(first.href)).toBe(200);
  server.clock.advance(25 * HOUR);
  expect(await statusOf(first.href)).toBe(404);
  expect(await statusOf((await mei.call(postsApi.get, { params: { id: post.id } })).imageUrls[0])).toBe(200);
});
