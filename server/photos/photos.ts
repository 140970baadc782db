import { MAX_PHOTOS } from '@liftlane/core/api/garages';
import type { Context } from '../context';
import type { Database, Transaction } from '../database/connect';
import { lockGarage } from '../garages/garages';
import type { GarageRow } from '../garages/tables';
import { invalidField, notFound } from '../http/ApiError';
import type { PhotoSize } from './resizePhoto';

export function photoUrl(origin: string, id: string, size: PhotoSize): string {
  return `${origin}/photos/${id}/${size}`;
}

export async function addPhoto(
  { db, runSlowTask }: Context,
  garageId: string,
  upload: Buffer,
): Promise<GarageRow> {
  const sizes = await runSlowTask('resizePhoto', upload);
  if (!sizes) {
    throw invalidField(
      'photo',
      'We could not read that file as a photo. Use a JPEG, PNG or WebP',
    );
  }
  return changeGallery(db, garageId, async (photoIds, trx) => {
    if (photoIds.length >= MAX_PHOTOS) {
      throw invalidField(
        'photo',
        `A garage shows at most ${MAX_PHOTOS} photos`,
      );
    }
    const { id } = await trx
      .insertInto('photos')
      .values({ garageId, ...sizes })
      .returning('id')
      .executeTakeFirstOrThrow();
    return [...photoIds, id];
  });
}

export function reorderPhotos(
  db: Database,
  garageId: string,
  order: string[],
): Promise<GarageRow> {
  return changeGallery(db, garageId, async photoIds => {
    if (order.toSorted().join() !== photoIds.toSorted().join()) {
      throw invalidField(
        'photoIds',
        'The photos have changed meanwhile. Try again',
      );
    }
    return order;
  });
}

export function removePhoto(
  db: Database,
  garageId: string,
  photoId: string,
): Promise<GarageRow> {
  return changeGallery(db, garageId, async (photoIds, trx) => {
    if (!photoIds.includes(photoId)) {
      throw notFound();
    }
    await trx.deleteFrom('photos').where('id', '=', photoId).execute();
    return photoIds.filter(id => id !== photoId);
  });
}

function changeGallery(
  db: Database,
  garageId: string,
  change: (photoIds: string[], trx: Transaction) => Promise<string[]>,
): Promise<GarageRow> {
  return db.transaction().execute(async trx => {
    const garage = await lockGarage(trx, garageId);
    const photoIds = await change(garage.photoIds, trx);
    return trx
      .updateTable('garages')
      .set({ photoIds })
      .where('id', '=', garageId)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
