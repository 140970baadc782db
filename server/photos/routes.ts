import multipart from '@fastify/multipart';
import { idParamsSchema, idSchema } from '@liftlane/core/api/fields';
import {
  MAX_PHOTO_MEGABYTES,
  operatedGarageSchema,
  photoOrderSchema,
} from '@liftlane/core/api/garages';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { getOperatedGarage } from '../garages/team';
import { showToOperator } from '../garages/views';
import { type Api, originOf } from '../http/api';
import { ApiError, invalidField, notFound } from '../http/ApiError';
import { addPhoto, removePhoto, reorderPhotos } from './photos';

/** Needs no token, so image views and caches can fetch it. Only signed-in users are told a photo's id. */
export function photoRoutes(api: Api, { db }: Context): void {
  const params = idParamsSchema.extend({ size: z.enum(['large', 'small']) });

  api.get(
    '/photos/:id/:size',
    { schema: { hide: true, params } },
    async (request, reply) => {
      const { id, size } = request.params;
      const photo = await db
        .selectFrom('photos')
        .select(size)
        .where('id', '=', id)
        .executeTakeFirstOrThrow(notFound);
      return reply
        .type('image/jpeg')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(photo[size]);
    },
  );
}

export function photoAdminRoutes(api: Api, context: Context): void {
  const { db } = context;
  const response = { 200: operatedGarageSchema };
  api.register(multipart, {
    // Its own check misses a file that reaches the limit just as a chunk ends.
    throwFileSizeLimit: false,
    limits: {
      files: 1,
      parts: 10,
      fileSize: MAX_PHOTO_MEGABYTES * 1024 * 1024,
    },
  });

  api.post(
    '/admin/garages/:id/photos',
    {
      schema: {
        summary: 'Add a photo, sent as the one file of a multipart form',
        params: idParamsSchema,
        response,
      },
    },
    async request => {
      const { id } = await getOperatedGarage(
        db,
        request.caller.id,
        request.params.id,
      );
      const garage = await addPhoto(context, id, await readUpload(request));
      return showToOperator(context, garage, originOf(request));
    },
  );

  api.put(
    '/admin/garages/:id/photos',
    {
      schema: {
        summary: 'Put the photos in a new order',
        params: idParamsSchema,
        body: photoOrderSchema,
        response,
      },
    },
    async request => {
      const { id } = await getOperatedGarage(
        db,
        request.caller.id,
        request.params.id,
      );
      const garage = await reorderPhotos(db, id, request.body.photoIds);
      return showToOperator(context, garage, originOf(request));
    },
  );

  api.delete(
    '/admin/garages/:id/photos/:photoId',
    {
      schema: {
        summary: 'Remove a photo',
        params: idParamsSchema.extend({ photoId: idSchema }),
      },
    },
    async ({ caller, params }, reply) => {
      const { id } = await getOperatedGarage(db, caller.id, params.id);
      await removePhoto(db, id, params.photoId);
      return reply.status(204).send();
    },
  );
}

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const refuse = (): never => {
    throw invalidField('photo', 'The upload held no complete photo');
  };
  const part = (await request.file().catch(refuse)) ?? refuse();
  const upload = await part.toBuffer().catch(refuse);
  if (part.file.truncated) {
    throw new ApiError(
      'too_large',
      `A photo can be at most ${MAX_PHOTO_MEGABYTES} MB`,
    );
  }
  return upload;
}
