import {randomUUID} from 'node:crypto';
import {syncRoutes, uploadRoutes} from '../../../protocol/http';

export const samplesOf = count =>
  Array.from({length: count}, (_, step) => [
    step * 10,
    Math.round(300 * Math.sin((Math.PI * step) / count)) / 10,
    21.5,
    null,
  ]);

/** Records without owner and stamp. */
export const blank = {
  dive: (fields = {}) => ({
    id: randomUUID(),
    source: 'manual',
    deviceId: null,
    deviceDiveIndex: null,
    startAt: '2026-05-23T09:30:00',
    durationSec: 2700,
    maxDepthM: 18,
    avgDepthM: null,
    minTempC: null,
    siteId: null,
    siteName: 'House reef',
    sitePosition: null,
    gases: [],
    buddies: [],
    visibilityM: null,
    notes: '',
    shopId: null,
    photoKeys: [],
    photoTags: {},
    privacy: 'private',
    metrics: {
      maxAscentMpm: null,
      decoSec: null,
      cnsPct: null,
      gfEnd: null,
      ppo2Min: null,
      ppo2Max: null,
    },
    sampleCount: 0,
    outlineM: [],
    ...fields,
  }),
  gear: (fields = {}) => ({
    id: randomUUID(),
    type: 'regulator',
    brand: 'Brand',
    model: 'Model',
    serial: 'R-1',
    purchasedAt: '2025-03-01',
    serviceIntervalMonths: 12,
    lastServiceAt: null,
    notes: '',
    ...fields,
  }),
  profile: (fields = {}) => ({
    id: randomUUID(),
    name: 'Nitrox 32',
    plannedDepthM: 30,
    values: {gfLow: 40, gfHigh: 85},
    gases: [{o2: 32, he: 0, role: 'bottom'}],
    accepted: [],
    lastPushedAt: null,
    ...fields,
  }),
  device: (fields = {}) => ({
    id: randomUUID(),
    model: 'handset',
    serial: randomUUID().slice(0, 8),
    firmware: '1.0',
    paired: true,
    lastSyncAt: null,
    lastDiveIndex: -1,
    logId: null,
    ...fields,
  }),
};

let lastMs = 0;
const nextStamp = () =>
  new Date((lastMs = Math.max(lastMs + 1, Date.now()))).toISOString();

/** One change as a phone sends it. A `fields.updatedAt` of an earlier copy is replaced. */
export const changeOf = (user, kind, fields, updatedAt = nextStamp()) => {
  const record = {...blank[kind](fields), ownerId: user.id, updatedAt};
  const samples = record.sampleCount && samplesOf(record.sampleCount);
  return {kind, id: record.id, updatedAt, record, ...(samples && {samples})};
};

export const upload = async (user, ...changes) =>
  (await user.call(uploadRoutes[changes[0].kind], {body: {changes}})).receipts;

/** Syncs a new record, or an edit when `fields` holds its id, and returns it. */
export const putRecord = async (user, kind, fields = {}) => {
  const change = changeOf(user, kind, fields);
  await upload(user, change);
  return change.record;
};

export const deleteRecord = (user, kind, id) =>
  upload(user, {kind, id, updatedAt: nextStamp(), record: null});

/** Every version that the server holds for the user, page by page. */
export const pullAll = async user => {
  const changes = [];
  for (let page = {cursor: 0, more: true}; page.more;) {
    page = await user.call(syncRoutes.pullChanges, {
      query: {after: page.cursor},
    });
    changes.push(...page.changes);
  }
  return changes;
};
