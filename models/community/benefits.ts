import {z} from 'zod';
import {deviceModels} from '../device';
import {idSchema, instantSchema} from '../fields';
import {experienceLevels} from '../user';
import {communityLimits, photoKeysSchema, typedText} from './limits';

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

export const ticketReplySchema = ticketDraftSchema.pick({
  id: true,
  message: true,
});
export type TicketReply = z.infer<typeof ticketReplySchema>;

const ticketMessageSchema = z.object({
  id: idSchema,
  from: z.enum(['owner', 'maker']),
  text: z.string(),
});
export type TicketMessage = z.infer<typeof ticketMessageSchema>;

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
  /** What followed `message`, up to the owner's latest reply. */
  thread: z.array(ticketMessageSchema),
  /** The maker's answer to the owner's latest message. */
  answer: z.string().nullable(),
  createdAt: instantSchema,
});
export type Ticket = z.infer<typeof ticketSchema>;
