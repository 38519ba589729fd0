import {fromByteArray, toByteArray} from 'base64-js';
import CRC32 from 'crc-32';
import {z} from 'zod';
import {checkProfile, isBlock, isSettingKey, pickValues} from '../diving';
import {
  gasFieldsSchema,
  gasRoles,
  profileSchema,
  type SharedProfile,
} from '../models';

// divelogging://profile/<version>.<JSON as base64url>.<CRC-32 of what is before it>

const prefix = 'divelogging://profile/';
const version = 1;

/** Three times a profile with every setting and the longest name. */
const longestLink = 4000;

export type LinkFault = 'noLink' | 'cutShort' | 'altered' | 'laterVersion';

const {shape} = profileSchema;
const gasRow = z.tuple([
  z.number(),
  z.number(),
  z.enum(gasRoles),
  gasFieldsSchema.shape.modLimitM,
]);
const payloadSchema = z.tuple([
  shape.name.nullable(),
  shape.plannedDepthM,
  z.array(gasRow),
  shape.values,
  shape.altitudeM,
]);

const checksumOf = (text: string): string =>
  // eslint-disable-next-line no-bitwise
  (CRC32.str(text) >>> 0).toString(16).padStart(8, '0');

/** It holds the whole profile but its analyses, which are of the sender's cylinders. */
export const profileLink = ({
  name,
  plannedDepthM,
  gases,
  values,
  altitudeM,
}: SharedProfile): string => {
  const rows = gases.map(({o2, he, role, modLimitM}) => [
    o2,
    he,
    role,
    ...(modLimitM === undefined ? [] : [modLimitM]),
  ]);
  const json = JSON.stringify([
    name,
    plannedDepthM,
    rows,
    pickValues(values, isSettingKey),
    ...(altitudeM ? [altitudeM] : []),
  ]);
  const payload = fromByteArray(new TextEncoder().encode(json))
    .replace(/[=]/g, '')
    .replace(/\+/g, '-')
    .replace(/\//g, '_');
  const body = `${version}.${payload}`;
  return `${prefix}${body}.${checksumOf(body)}`;
};

const readPayload = (payload: string): SharedProfile => {
  const bytes = toByteArray(
    payload.padEnd(Math.ceil(payload.length / 4) * 4, '='),
  );
  const [name, plannedDepthM, rows, values, altitudeM] = payloadSchema.parse(
    JSON.parse(new TextDecoder().decode(bytes)),
  );
  const gases = rows.map(([o2, he, role, modLimitM]) => ({
    o2,
    he,
    role,
    ...(modLimitM !== undefined && {modLimitM}),
  }));
  return {name, plannedDepthM, gases, values, altitudeM};
};

/** Finds the first link in a text, such as a chat message, even where a line breaks inside it. */
export const readProfileLink = (
  text: string,
): {profile: SharedProfile; fault?: undefined} | {fault: LinkFault} => {
  const start = text.search(/divelogging:\/\/profile\//i);
  if (start < 0) {
    return {fault: 'noLink'};
  }
  const rest = text
    .slice(start + prefix.length, start + longestLink)
    .replace(/[\s\u00ad\u200b]/g, '');
  const [, number, payload = '', checksum] =
    /^(?:(\d+)\.([\w-]*)(?:\.([\da-f]{8}))?)?/.exec(rest) ?? [];
  if (checksum && checksum !== checksumOf(`${number}.${payload}`)) {
    return {fault: 'altered'};
  }
  if (Number(number) > version) {
    return {fault: 'laterVersion'};
  }
  if (!checksum) {
    return {fault: /^\S*\.[\da-f]{8}/.test(rest) ? 'altered' : 'cutShort'};
  }
  try {
    const profile = readPayload(payload);
    if (!Object.keys(profile.values).every(isSettingKey)) {
      return {fault: 'laterVersion'};
    }
    return checkProfile(profile).some(isBlock) ? {fault: 'altered'} : {profile};
  } catch {
    return {fault: 'altered'};
  }
};
