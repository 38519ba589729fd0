import {achievementCodes, type AchievementCode} from '../logbook';

export const isAchievementCode = (code: string): code is AchievementCode =>
  achievementCodes.some(known => known === code);
