import {z} from 'zod';
import {coordinatesSchema, diveSources, photoTagsSchema} from '../dive';
import {idSchema} from '../fields';
import {accountTypes, experienceLevels} from '../user';
import {communityLimits, typedText} from './limits';

export const authorSchema = z.object({
  id: idSchema,
  /** For a shop that has filled in its details, the shop's name. */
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

export const sharedDiveWithDiverSchema = sharedDiveSchema.extend({
  diver: authorSchema,
});
export type SharedDiveWithDiver = z.infer<typeof sharedDiveWithDiverSchema>;

/** A diver's shared dives, those with photos, or those at a spot or with a shop. */
export type SharedDiveFilter = {
  of: 'diver' | 'gallery' | 'spot' | 'shop';
  id: string;
  limit?: number;
};

export type PlaceKind = 'spot' | 'shop';

export const placeSchema = coordinatesSchema.extend({
  id: idSchema,
  name: z.string(),
});
/** A spot or a shop, as the map needs it. */
export type Place = z.infer<typeof placeSchema>;

const spotDepthSchema = z.number().min(0).max(communityLimits.spotDepthM);

const spotFieldsSchema = coordinatesSchema.extend({
  name: typedText(communityLimits.name),
  depthMinM: spotDepthSchema,
  depthMaxM: spotDepthSchema,
  description: typedText(communityLimits.description, 0),
});

export const spotSchema = spotFieldsSchema
  .extend({id: idSchema})
  .refine(spot => spot.depthMinM <= spot.depthMaxM, {
    error: 'is shallower than depthMinM',
    path: ['depthMaxM'],
  });
export type Spot = z.infer<typeof spotSchema>;

export const spotChangesSchema = spotFieldsSchema.partial();
export type SpotChanges = z.infer<typeof spotChangesSchema>;

export const spotPageSchema = spotFieldsSchema.extend({
  id: idSchema,
  /** The reader added it, and may correct it. */
  own: z.boolean(),
});
export type SpotPage = z.infer<typeof spotPageSchema>;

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
  /** Only ever true on one's own page, since nobody else gets the page then. */
  suspended: z.boolean(),
});
export type Person = z.infer<typeof personSchema>;
