import type {Finding} from '../../models';
import {gasFieldId, type FieldFault} from './gasDraft';

/** The setting that a finding stands beside, if any. */
export const settingOf = (finding: Finding): string | undefined => {
  if (finding.gas !== undefined) {
    return undefined;
  }
  switch (finding.code) {
    case 'settingRange':
    case 'settingOrder':
      return finding.key;
    case 'gaugeMode':
    case 'modeConflict':
    case 'modeUnsupported':
      return 'diveMode';
    case 'thinMargin':
      return 'gfHigh';
    case 'setpointOverLimit':
      return 'setpointHigh';
    case 'ppo2High':
      return 'ppo2Max';
    default:
      return undefined;
  }
};

/** The field that a finding is about. `gasKey` is that of its gas, or of gas 1 if it is about the whole set. */
export const fieldOf = (
  finding: Finding,
  gasKey = 0,
): Omit<FieldFault, 'text'> => {
  const id = settingOf(finding);
  const aboutMod =
    finding.code === 'modTooDeep' ||
    (finding.code === 'modShallow' && finding.detail.cause === 'ownLimit');
  return id ? {id} : {gasKey, id: gasFieldId(gasKey, aboutMod ? 'mod' : 'o2')};
};

export type GroupedFindings = {
  ofGas: (index: number) => Finding[];
  ofSettings: Finding[];
  ofSet: Finding[];
};

/** A deco gas's MOD is shown as its switch depth, and not as a warning. */
const isSwitchDepth = (finding: Finding): boolean =>
  finding.code === 'modShallow' && finding.detail.cause === 'switchDepth';

export const groupFindings = (findings: Finding[]): GroupedFindings => ({
  ofGas: index =>
    findings.filter(
      finding => finding.gas === index && !isSwitchDepth(finding),
    ),
  ofSettings: findings.filter(settingOf),
  ofSet: findings.filter(
    finding => finding.gas === undefined && !settingOf(finding),
  ),
});
