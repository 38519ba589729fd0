import type {Mix, MixFault} from './gas';
import type {SettingValue} from './settings';

/** `block` stops a save or a send, `confirm` is accepted once, `caution` asks for nothing. */
export type FindingLevel = 'block' | 'confirm' | 'caution';

/** Why a MOD is shallower than the planned depth. */
export type ModCause =
  'switchDepth' | 'rounding' | 'ownLimit' | 'oxygen' | 'noDeepBailout';

/** Each rule, with the figures that its message names. `detail` only words it. */
export type FindingFacts =
  | {code: 'mixInvalid'; fault: MixFault}
  | {code: 'tooManyGases'; limit: number}
  | {code: 'settingRange'; key: string}
  | {
      code: 'settingOrder';
      key: string;
      value: number;
      upperKey: string;
      upper: number;
    }
  | {
      code: 'modShallow';
      mix: Mix;
      modM: number;
      depthM: number;
      detail: {cause: ModCause; exactModM: number};
    }
  | {code: 'ppo2High'; mix: Mix; ppo2: number; limit: number; depthM: number}
  | {code: 'ppo2High'; setting: number; limit: number}
  | {code: 'thinMargin'; gfHigh: number; limit: number}
  | {code: 'noHelium'; mix: Mix}
  | {code: 'hypoxic'; mix: Mix; minDepthM: number}
  | {code: 'depthGap'; fromM: number; toM: number}
  | {code: 'startGas'; mix: Mix; wanted: 'diluent' | 'bottom'}
  | {code: 'noBottomGas'}
  | {code: 'noBailout'}
  | {code: 'diluentRich'; mix: Mix; ppo2: number; limit: number; depthM: number}
  | {code: 'setpointOverLimit'; setpoint: number; limit: number}
  | {code: 'gaugeMode'}
  | {
      code: 'narcosis';
      mix: Mix;
      endM: number;
      depthM: number;
      limitM: number;
      detail: {exactEndM: number};
    }
  | {code: 'density'; mix: Mix; density: number; depthM: number; limit: number}
  | {
      code: 'counterdiffusion';
      mix: Mix;
      fromMix: Mix;
      n2Rise: number;
      heFall: number;
    }
  | {code: 'duplicateGas'; mix: Mix; first: number}
  // These need the computer's own state, so a profile never has them.
  | {code: 'modTooDeep'; mix: Mix; modM: number; limitM: number}
  | {code: 'modeUnsupported'; mode: SettingValue}
  | {code: 'modeConflict'; mode: 'oc' | 'ccr'}
  | {code: 'startGasOff'};

export type Finding = FindingFacts & {
  level: FindingLevel;
  /** Counts from 0. */
  gas?: number;
};
