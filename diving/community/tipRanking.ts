import {
  experienceLevels,
  tipTags,
  type Dive,
  type ExperienceLevel,
  type Tip,
  type TipTag,
} from '../../models';
import {countedDives, deepDiveM} from '../logbook';

const recentDiveCount = 10;

const earnsTag: Record<TipTag, (dive: Dive) => boolean> = {
  deep: dive => dive.maxDepthM > deepDiveM,
  cold: dive => dive.minTempC !== null && dive.minTempC < 12,
  photo: dive => dive.photoKeys.length > 0,
};

/** What the last ten real dives were like. */
export const recentPattern = (dives: Dive[]): TipTag[] => {
  const recent = countedDives(dives).slice(-recentDiveCount);
  return tipTags.filter(tag => recent.some(earnsTag[tag]));
};

/**
 * The diver's own level first, then lower levels that match the pattern.
 * Advice for a level above theirs assumes training that they may lack.
 */
export const rankTips = (
  tips: Tip[],
  level: ExperienceLevel,
  pattern: TipTag[],
): Tip[] => {
  const levelsBelow = (tip: Tip) =>
    experienceLevels.indexOf(level) - experienceLevels.indexOf(tip.level);
  const matches = (tip: Tip) =>
    tip.tags.filter(tag => pattern.includes(tag)).length;
  const strays = (tip: Tip) => tip.tags.length - matches(tip);
  return tips
    .filter(
      tip => tip.level === level || (levelsBelow(tip) > 0 && matches(tip) > 0),
    )
    .sort(
      (a, b) =>
        Math.sign(levelsBelow(a)) - Math.sign(levelsBelow(b)) ||
        matches(b) - matches(a) ||
        strays(a) - strays(b) ||
        levelsBelow(a) - levelsBelow(b),
    );
};
