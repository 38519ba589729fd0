import {z} from 'zod';
import {
  recordKinds,
  recordSchemas,
  type Entry,
  type FailureCode,
} from '../../models';
import {instantSchema, stampsSchema} from '../../models/fields';
import {entryKey} from './slice';

const envelopeSchema = z.object({
  kind: z.enum(recordKinds),
  id: z.string(),
  updatedAt: instantSchema,
  record: z.unknown(),
  stamps: stampsSchema.optional(),
  basedOn: instantSchema.nullable().optional(),
  unsent: z.boolean(),
  parked: z.custom<FailureCode>().optional(),
  privacyPending: z.boolean().optional(),
});

/** The entry with its defaults filled in, or undefined if the row is damaged. */
export const parseEntry = (key: string, text: string): Entry | undefined => {
  try {
    const entry = envelopeSchema.parse(JSON.parse(text));
    const {kind, id} = entry;
    const record =
      entry.record === null ? null : recordSchemas[kind].parse(entry.record);
    const isInPlace = key === entryKey(kind, id) && id === (record?.id ?? id);
    return isInPlace ? {...entry, record} : undefined;
  } catch {
    return undefined;
  }
};

/** `basedOn` for an edit of this entry. */
export const baseOf = (entry: Entry | undefined): string | null => {
  if (!entry) {
    return null;
  }
  return entry.basedOn === undefined ? entry.updatedAt : entry.basedOn;
};
