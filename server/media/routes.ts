import multipart from '@fastify/multipart';
import {and, eq} from 'drizzle-orm';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {maxPhotoBytes, mediaRoutes} from '../../protocol/http';
import type {Context} from '../context';
import {Refusal, tooLarge} from '../http/refusal';
import type {Serve} from '../http/serve';
import {maySeePhoto} from '../privacy';
import {asCleanJpeg} from './cleanJpeg';
import {readPhoto, removePhoto, writePhoto} from './files';
import {media} from './schema';

const fileOf = async (request: FastifyRequest): Promise<Buffer> => {
  // The plugin's own size error depends on how the bytes arrive; `truncated` does not.
  const part = await request
    .file({throwFileSizeLimit: false})
    .catch(() => undefined);
  const bytes = await part?.toBuffer().catch(() => undefined);
  if (part?.file.truncated) {
    throw tooLarge(maxPhotoBytes);
  }
  if (!bytes) {
    throw new Refusal(400, 'badRequest', 'Send a multipart form with one file');
  }
  return bytes;
};

export const serveMedia = async (
  serve: Serve,
  context: Context,
  app: FastifyInstance,
): Promise<void> => {
  const {db} = context;
  await app.register(multipart, {
    limits: {fileSize: maxPhotoBytes, files: 1, fields: 0},
  });

  serve(mediaRoutes.uploadPhoto, async ({user, query, request}) => {
    const key = query.key.toLowerCase();
    const jpeg = await asCleanJpeg(await fileOf(request));
    const claim = {key, ownerId: user.id, touchedAt: context.now()};
    await db.insert(media).values(claim).onConflictDoNothing();
    const [photo] = await db.select().from(media).where(eq(media.key, key));
    if (photo?.ownerId !== user.id) {
      throw new Refusal(403, 'notYourPhoto');
    }
    if (!photo.stored) {
      await writePhoto(context, key, jpeg);
      const [kept] = await db
        .update(media)
        .set({stored: true, bytes: jpeg.length})
        .where(and(eq(media.key, key), eq(media.trashed, false)))
        .returning();
      if (!kept) {
        // Its dive was deleted meanwhile.
        await removePhoto(context, key);
      }
    }
    return {key};
  });

  serve(mediaRoutes.downloadPhoto, async ({user, params, reply}) => {
    const [photo] = await db
      .select()
      .from(media)
      .where(and(eq(media.key, params.key), eq(media.trashed, false)));
    if (!photo || !(await maySeePhoto(db, user?.id ?? null, photo))) {
      throw new Refusal(404, 'missing');
    }
    if (!photo.stored) {
      throw new Refusal(404, 'photoPending');
    }
    const jpeg = await readPhoto(context, photo.key);
    reply.type('image/jpeg');
    return jpeg;
  });
};
