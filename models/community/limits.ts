import {z} from 'zod';
import {idSchema} from '../fields';

export type CommunityFailure =
  | 'postGone'
  | 'postEmpty'
  | 'diveNotOnServer'
  | 'divePrivate'
  | 'spotGone'
  | 'spotNeeded'
  | 'tooManySpots'
  | 'personGone'
  | 'tooManyFollows'
  | 'followingSelf'
  | 'shopsOnly'
  | 'tipGone'
  | 'notRegistered'
  | 'ticketGone'
  | 'ticketClosed'
  | 'commentGone'
  | 'spotExists'
  | 'tooManyBlocks'
  | 'suspended'
  | 'unconfirmed'
  | 'signInNotAdded'
  | 'passkeyExists'
  | 'appleIdTaken';

/** Lengths are in UTF-16 units, as a text field counts them. */
export const communityLimits = {
  postText: 5000,
  /** A comment fits in one PostgreSQL notification of 8,000 bytes. */
  commentText: 1000,
  photos: 10,
  name: 100,
  description: 2000,
  services: 20,
  website: 300,
  subject: 150,
  message: 5000,
  spotDepthM: 350,
  spotsPerUser: 500,
  follows: 5000,
  blocks: 5000,
  passkeys: 20,
  ticketMessages: 100,
  registrations: 100,
  reportsToHide: 3,
  pageSize: 20,
  largestPage: 50,
} as const;

export const typedText = (max: number, min = 1): z.ZodString =>
  z
    .string()
    .trim()
    .min(min, 'is empty')
    .max(max, `is longer than ${max} characters`);

export const photoKeysSchema = z
  .array(idSchema)
  .max(
    communityLimits.photos,
    `holds more than ${communityLimits.photos} photos`,
  )
  .refine(keys => new Set(keys).size === keys.length, 'repeats a photo');

/** One page of a list. `next` asks for the one after it. */
export type Paged<Item> = {items: Item[]; next: string | null};
