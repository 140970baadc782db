import sharp from 'sharp';
import { expect, test } from 'vitest';
import { DEMO_GARAGES } from '../garages';
import { drawGaragePhotos } from '../pictures';

test('draws three 1200 by 800 JPEGs for a garage', async () => {
  const photos = await drawGaragePhotos(0);
  const jpeg = { format: 'jpeg', width: 1200, height: 800 };

  expect(
    await Promise.all(photos.map(photo => sharp(photo).metadata())),
  ).toMatchObject([jpeg, jpeg, jpeg]);
});

test('no two pictures of the demo garages are the same', async () => {
  const photos = await Promise.all(
    DEMO_GARAGES.map((_, index) => drawGaragePhotos(index)),
  );
  const distinct = new Set(
    photos.flat().map(photo => photo.toString('base64')),
  );

  expect(distinct.size).toBe(DEMO_GARAGES.length * 3);
});
