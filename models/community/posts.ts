import {z} from 'zod';
import type {Backend} from '../backend';
import {idSchema, instantSchema} from '../fields';
import {
  communityLimits,
  photoKeysSchema,
  typedText,
  type CommunityFailure,
} from './limits';
import {authorSchema, sharedDiveSchema} from './people';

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
  /** Hidden by reports. Only its author gets such a post. */
  hidden: z.boolean(),
  createdAt: instantSchema,
});
export type Post = z.infer<typeof postSchema>;

/** Drafts bring their own id, so that sending one again replaces it. */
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

export type ReportTarget = {kind: 'post' | 'comment' | 'person'; id: string};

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
  z.object({
    type: z.literal('commentGone'),
    commentId: idSchema,
    commentCount: z.int(),
  }),
  z.object({type: z.literal('gone')}),
]);
export type LiveEvent = z.infer<typeof liveEventSchema>;

export const liveBeatMs = 25_000;

/** Opens one socket to a post, and returns the function that closes it. */
export type OpenPostSocket = (
  backend: Pick<Backend, 'address' | 'token'>,
  postId: string,
  listener: {onEvent: (event: LiveEvent) => void; onDrop: () => void},
) => () => void;

/** One of the feed's tabs, an author's posts, one's own hidden posts, or those of one kind at a spot. */
export type PostFilter = {limit?: number} & (
  | {tab: FeedTab}
  | {authorId: string}
  | {hidden: true}
  | {spotId: string; kind: PostDraft['kind']}
);
