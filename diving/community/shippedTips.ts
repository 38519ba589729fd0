import type {ExperienceLevel, TipTag} from '../../models';

/** The app holds their texts, in each language, under the same ids. */
export const shippedTips = {
  keepBreathing: ['beginner'],
  equaliseEarly: ['beginner'],
  buddyCheck: ['beginner'],
  weightCheck: ['beginner'],
  slowAscent: ['beginner'],
  withinTraining: ['beginner', 'deep'],
  shivering: ['beginner', 'cold'],
  buoyancyFirst: ['beginner', 'photo'],
  analyseNitrox: ['intermediate'],
  flying: ['intermediate'],
  markerBuoy: ['intermediate'],
  ownComputer: ['intermediate'],
  gasAtDepth: ['intermediate', 'deep'],
  freeFlow: ['intermediate', 'cold'],
  getClose: ['intermediate', 'photo'],
  symptoms: ['advanced'],
  reserveForTwo: ['advanced', 'deep'],
  narcosis: ['advanced', 'deep'],
  hardWork: ['advanced', 'deep'],
  drysuitDrills: ['advanced', 'cold'],
  warmStops: ['advanced', 'cold'],
  strobes: ['advanced', 'photo'],
  cameraAlarms: ['advanced', 'photo', 'deep'],
  gasSwitch: ['technical'],
  lostGas: ['technical'],
  prebreathe: ['technical'],
  gasDensity: ['technical', 'deep'],
  hypoxicMix: ['technical', 'deep'],
  coldScrubber: ['technical', 'cold'],
  stowCamera: ['technical', 'photo'],
} satisfies Record<string, [ExperienceLevel, ...TipTag[]]>;

export type ShippedTipId = keyof typeof shippedTips;

export const isShippedTip = (id: string): id is ShippedTipId =>
  Object.keys(shippedTips).includes(id);
