import {z} from 'zod';
import type {Route} from '../../models';
import {idSchema} from '../../models/fields';

export const maxPhotoBytes = 10 * 1024 * 1024;

export const mediaRoutes = {
  /** The body is a multipart form with one file. */
  uploadPhoto: {
    method: 'POST',
    path: '/media',
    access: 'user',
    query: z.object({key: idSchema}),
    reply: z.object({key: idSchema}),
    perMinute: 120,
    /** With room for the form around the file. */
    maxBytes: maxPhotoBytes + 16 * 1024,
    timeoutMs: 180_000,
  },
  downloadPhoto: {
    method: 'GET',
    path: '/media/:key',
    access: 'anyone',
    params: z.object({key: idSchema}),
    reply: z.custom<Uint8Array>(),
    timeoutMs: 90_000,
  },
} satisfies Record<string, Route>;
