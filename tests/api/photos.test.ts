import sharp from 'sharp';
import { beforeEach, expect, it } from 'vitest';
import { refusal, useServer } from '../support/useServer';

const server = useServer();
let garage, photosPath;

beforeEach(async () => {
  garage = await server.newGarage();
  photosPath = `/admin/garages/${garage.id}/photos`;
});

const picture = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

function upload(bytes) {
  const form = new FormData();
  form.append('photo', new Blob([bytes]), 'photo.jpg');
  return garage.operator.post(photosPath, form);
}

async function storedAs(image) {
  const { photos } = await upload(await image.toBuffer());
  return sharp(await (await fetch(photos[0])).arrayBuffer()).metadata();
}

async function uploadTwo() {
  await upload(await picture().jpeg().toBuffer());
  return (await upload(await picture().jpeg().toBuffer())).gallery;
}

it.each(['jpeg', 'png', 'webp'])(
  'shrinks a large %s to a JPEG',
  async format => {
    expect(await storedAs(picture(3200, 2400).toFormat(format))).toMatchObject({
      format: 'jpeg',
      width: 1600,
      height: 1200,
    });
  },
);

it('strips the metadata', async () => {
  expect(
    (
      await storedAs(
        picture()
          .withExif({ IFD0: { Artist: 'Omar' } })
          .jpeg(),
      )
    ).exif,
  ).toBeUndefined();
});

it('turns a photo that was taken sideways upright', async () => {
  expect(
    await storedAs(picture().withMetadata({ orientation: 6 }).jpeg()),
  ).toMatchObject({ width: 30, height: 40 });
});

it.each([
  ['text', 'not a picture'],
  ['an empty file', ''],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('refuses %s', async (_kind, content) => {
  expect((await refusal(upload(content))).message).toBe(
    'We could not read that file as a photo. Use a JPEG, PNG or WebP',
  );
});

it('refuses a file over 10 MB', async () => {
  expect(
    await refusal(upload(Buffer.alloc(10 * 1024 * 1024 + 1))),
  ).toMatchObject({ status: 413, message: 'A photo can be at most 10 MB' });
});

it('puts photos in a new order', async () => {
  const [first, second] = await uploadTwo();
  expect(
    (await garage.operator.put(photosPath, { photoIds: [second.id, first.id] }))
      .gallery,
  ).toEqual([second, first]);
});

it('refuses an order that would lose a photo', async () => {
  const [first] = await uploadTwo();
  expect(
    (await refusal(garage.operator.put(photosPath, { photoIds: [first.id] })))
      .fields,
  ).toHaveProperty('photoIds');
});

it('stops serving a removed photo', async () => {
  const [first] = await uploadTwo();
  await garage.operator.delete(`${photosPath}/${first.id}`);
  expect((await fetch(first.thumbnail)).status).toBe(404);
});
