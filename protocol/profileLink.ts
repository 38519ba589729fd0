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

// <server>/profile#<version>.<JSON as base64url>.<CRC-32 of the version and the JSON>

/**
 * Any server's address will do, since it is never asked, and chat apps may add
 * a query. The server's page opens the app by the second form.
 */
const linkStart = /\/profile(?:\?[^#/]*)?#|divelogging:\/\/profile\//i;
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
export const profileLink = (
  serverAddress: string,
  {name, plannedDepthM, gases, values, altitudeM}: SharedProfile,
): string => {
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
  return `${serverAddress}/profile#${body}.${checksumOf(body)}`;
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

type LinkReading =
  {profile: SharedProfile; fault?: undefined} | {fault: LinkFault};

/** `rest` is what follows the start of a link, and may run on into other text. */
const readLink = (rest: string): LinkReading => {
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

/** Finds the first whole link in a text, such as a chat, even where a line breaks inside it. */
export const readProfileLink = (text: string): LinkReading => {
  const links = text
    .replace(/[\s\u00ad\u200b]/g, '')
    .split(linkStart)
    .slice(1)
    .map(rest => readLink(rest.slice(0, longestLink)));
  return links.find(({fault}) => !fault) ?? links[0] ?? {fault: 'noLink'};
};
