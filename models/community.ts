import {z} from 'zod';
import {deviceModels} from './device';
import {coordinatesSchema, diveSources, photoTagsSchema} from './dive';
import {idSchema, instantSchema} from './fields';
import {accountTypes, experienceLevels} from './user';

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
  | 'ticketGone';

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

const photoKeysSchema = z
  .array(idSchema)
  .max(
    communityLimits.photos,
    `holds more than ${communityLimits.photos} photos`,
  )
  .refine(keys => new Set(keys).size === keys.length, 'repeats a photo');

export const authorSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  accountType: z.enum(accountTypes),
});
export type Author = z.infer<typeof authorSchema>;

/** All that others ever get of a dive: no notes, buddies, position or computer. */
export const sharedDiveSchema = z.object({
  id: idSchema,
  source: z.enum(diveSources),
  startAt: z.string(),
  durationSec: z.number(),
  maxDepthM: z.number(),
  minTempC: z.number().nullable(),
  siteName: z.string(),
  outlineM: z.array(z.number()),
  photoKeys: z.array(idSchema),
  photoTags: z.record(z.string(), photoTagsSchema),
});
export type SharedDive = z.infer<typeof sharedDiveSchema>;

export const listedDiveSchema = sharedDiveSchema.extend({diver: authorSchema});
export type ListedDive = z.infer<typeof listedDiveSchema>;

export const feedTabs = ['following', 'global', 'spots', 'news'] as const;
export type FeedTab = (typeof feedTabs)[number];

export const postKinds = ['story', 'tip', 'spot', 'news'] as const;
export type PostKind = (typeof postKinds)[number];

export const postSchema = z.object({
  id: idSchema,
  /** Null is the maker. */
  author: authorSchema.nullable(),
  kind: z.enum(postKinds),
  text: z.string(),
  photoKeys: z.array(idSchema),
  /** Null too when the reader may not see it. */
  dive: sharedDiveSchema.nullable(),
  spot: z.object({id: idSchema, name: z.string()}).nullable(),
  achievement: z.string().nullable(),
  likeCount: z.int(),
  commentCount: z.int(),
  liked: z.boolean(),
  createdAt: instantSchema,
});
export type Post = z.infer<typeof postSchema>;

/** Drafts bring their own id, so that sending one twice makes one record. */
export const postDraftSchema = z.object({
  id: idSchema,
  kind: z.enum(['story', 'tip', 'spot']).default('story'),
  text: typedText(communityLimits.postText, 0),
  photoKeys: photoKeysSchema.default([]),
  diveId: idSchema.nullable().default(null),
  spotId: idSchema.nullable().default(null),
  achievement: z.string().max(40).nullable().default(null),
});
export type PostDraft = z.infer<typeof postDraftSchema>;

export const postFault = (
  draft: Omit<PostDraft, 'id'>,
): CommunityFailure | null => {
  const {text, photoKeys, diveId, achievement} = draft;
  if (!text.trim() && photoKeys.length === 0 && !diveId && !achievement) {
    return 'postEmpty';
  }
  return draft.kind === 'spot' && !draft.spotId ? 'spotNeeded' : null;
};

export const commentSchema = z.object({
  id: idSchema,
  author: authorSchema,
  text: z.string(),
  createdAt: instantSchema,
});
export type PostComment = z.infer<typeof commentSchema>;

export const commentDraftSchema = z.object({
  id: idSchema,
  text: typedText(communityLimits.commentText),
});
export type CommentDraft = z.infer<typeof commentDraftSchema>;

export const reportReasons = ['spam', 'abuse', 'unsafe', 'other'] as const;
export type ReportReason = (typeof reportReasons)[number];

/** What an open post hears. Nothing of a dive travels this way. */
export const liveEventSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('ready')}),
  z.object({type: z.literal('beat')}),
  z.object({type: z.literal('likes'), likeCount: z.int()}),
  z.object({
    type: z.literal('comment'),
    comment: commentSchema,
    commentCount: z.int(),
  }),
  z.object({type: z.literal('gone')}),
]);
export type LiveEvent = z.infer<typeof liveEventSchema>;

export const liveBeatMs = 25_000;

/** Opens one socket to a post, and returns the function that closes it. */
export type LiveLine = (
  serverAddress: string,
  postId: string,
  listener: {onEvent: (event: LiveEvent) => void; onDrop: () => void},
) => () => void;

export type PlaceKind = 'spot' | 'shop';

export const placeSchema = coordinatesSchema.extend({
  id: idSchema,
  name: z.string(),
});
/** A spot or a shop, as the map needs it. */
export type Place = z.infer<typeof placeSchema>;

const spotDepthSchema = z.number().min(0).max(communityLimits.spotDepthM);

export const spotSchema = placeSchema
  .extend({
    name: typedText(communityLimits.name),
    depthMinM: spotDepthSchema,
    depthMaxM: spotDepthSchema,
    description: typedText(communityLimits.description, 0),
  })
  .refine(spot => spot.depthMinM <= spot.depthMaxM, {
    error: 'is shallower than depthMinM',
    path: ['depthMaxM'],
  });
export type Spot = z.infer<typeof spotSchema>;

export const trendSchema = z.object({
  id: idSchema,
  name: z.string(),
  diveCount: z.int(),
});
export type Trend = z.infer<typeof trendSchema>;

// A pattern, since Hermes's URL accepts anything. A user name before the host would disguise it.
export const websiteSchema = typedText(communityLimits.website).regex(
  /^https?:\/\/[^\s/?#@\\:.]+(\.[^\s/?#@\\:.]+)+(:\d{1,5})?([/?#]\S*)?$/,
  'must be an http or https address',
);

export const shopSchema = coordinatesSchema.extend({
  name: typedText(communityLimits.name),
  services: z
    .array(typedText(communityLimits.name))
    .max(communityLimits.services),
  website: websiteSchema.nullable(),
});
export type Shop = z.infer<typeof shopSchema>;

export const personSchema = authorSchema.extend({
  experienceLevel: z.enum(experienceLevels),
  certCount: z.int(),
  /** Of the shared dives that the reader may see, practice left out. */
  figures: z.object({
    dives: z.int(),
    bottomSec: z.number(),
    deepestM: z.number(),
  }),
  followerCount: z.int(),
  followingCount: z.int(),
  followed: z.boolean(),
  shop: shopSchema.nullable(),
});
export type Person = z.infer<typeof personSchema>;

export const tipTags = ['deep', 'cold', 'photo'] as const;
export type TipTag = (typeof tipTags)[number];

export const tipSchema = z.object({
  id: z.string(),
  level: z.enum(experienceLevels),
  tags: z.array(z.enum(tipTags)),
  /** Null for a shipped tip, whose text is translated in the app. */
  text: z.string().nullable(),
  helpful: z.boolean(),
});
export type Tip = z.infer<typeof tipSchema>;

export const offerSchema = z.object({
  id: idSchema,
  title: typedText(communityLimits.subject),
  body: typedText(communityLimits.description),
  validUntil: z.iso.date(),
  deviceModels: z.array(z.enum(deviceModels)).min(1).max(deviceModels.length),
});
export type Offer = z.infer<typeof offerSchema>;

export const registrationSchema = z.object({
  deviceId: idSchema,
  model: z.enum(deviceModels),
  serial: z.string(),
  registeredAt: instantSchema,
  warrantyEnd: z.iso.date(),
  extendedWarranty: z.boolean(),
});
export type Registration = z.infer<typeof registrationSchema>;

export const benefitsSchema = z.object({
  registrations: z.array(registrationSchema),
  offers: z.array(offerSchema),
});
export type Benefits = z.infer<typeof benefitsSchema>;

export const ticketDraftSchema = z.object({
  id: idSchema,
  deviceId: idSchema,
  subject: typedText(communityLimits.subject),
  message: typedText(communityLimits.message),
  photoKeys: photoKeysSchema.default([]),
});
export type TicketDraft = z.infer<typeof ticketDraftSchema>;

export const ticketStatuses = ['open', 'answered', 'closed'] as const;

export const ticketSchema = z.object({
  id: idSchema,
  deviceId: idSchema,
  model: z.enum(deviceModels),
  serial: z.string(),
  subject: z.string(),
  message: z.string(),
  photoKeys: z.array(idSchema),
  priority: z.boolean(),
  status: z.enum(ticketStatuses),
  answer: z.string().nullable(),
  createdAt: instantSchema,
});
export type Ticket = z.infer<typeof ticketSchema>;

/** One page of a list. `next` asks for the one after it. */
export type Paged<Item> = {items: Item[]; next: string | null};

/** One of the feed's tabs, an author's posts, or those of one kind at a spot. */
export type PostFilter = {limit?: number} & (
  {tab: FeedTab} | {authorId: string} | {spotId: string; kind: 'tip' | 'spot'}
);

/** A diver's shared dives, those with photos, or those at a spot or with a shop. */
export type SharedDiveFilter = {
  of: 'diver' | 'gallery' | 'spot' | 'shop';
  id: string;
  limit?: number;
};
