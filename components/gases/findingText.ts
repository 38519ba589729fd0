import type {TFunction} from 'i18next';
import {air, type ProfileChange} from '../../diving';
import type {Finding, Gas} from '../../models';
import type {Translation} from '../../translation/shape';
import {settingName, settingText, type Format} from '../format';

export type FindingWords = {fact: string; advice: string | null};

const rangeName = (
  t: TFunction,
  {key, gas}: {key: string; gas?: number},
): string => {
  if (gas !== undefined) {
    return t('gas.number', {number: gas + 1});
  }
  if (key === 'altitudeM') {
    return t('profiles.altitude');
  }
  return key === 'plannedDepthM'
    ? t('profiles.plannedDepth')
    : settingName(t, key);
};

const modAdvice = {
  oxygen: 'lessOxygen',
  ownLimit: 'clearMod',
  noDeepBailout: 'coverGap',
  rounding: false,
  switchDepth: false,
} as const;

/** A finding in words: the gas and its figures, then the way out. `withHelium` is false for a single nitrox. */
export const findingWords = (
  t: TFunction,
  format: Format,
  finding: Finding,
  withHelium = true,
): FindingWords => {
  const red = finding.level !== 'caution';
  const level = red ? 'confirm' : 'caution';
  const gas = 'mix' in finding ? format.mix(finding.mix) : '';
  const depth = 'depthM' in finding ? format.depth(finding.depthM) : '';
  const words = (
    fact: string,
    advice?: keyof Translation['advice'] | false,
  ): FindingWords => ({fact, advice: advice ? t(`advice.${advice}`) : null});
  const lighter = withHelium ? 'addHelium' : 'stayShallower';
  switch (finding.code) {
    case 'mixInvalid':
      return words(t(`findings.mixInvalid.${finding.fault}`));
    case 'tooManyGases':
      return words(t('findings.tooManyGases', {limit: finding.limit}));
    case 'settingRange':
      return words(t('findings.settingRange', {name: rangeName(t, finding)}));
    case 'settingOrder':
      return words(
        t('findings.settingOrder', {
          name: settingName(t, finding.key),
          value: settingText(t, format, finding.key, finding.value),
          upperName: settingName(t, finding.upperKey),
          upper: settingText(t, format, finding.upperKey, finding.upper),
        }),
        'reorder',
      );
    case 'modShallow': {
      const {cause, exactModM} = finding.detail;
      const mod = format.maxDepth(
        cause === 'rounding' ? finding.modM : exactModM,
      );
      return words(
        t(`findings.modShallow.${cause}`, {gas, depth, mod}),
        modAdvice[cause],
      );
    }
    case 'ppo2High': {
      const limit = format.bar(finding.limit);
      return 'mix' in finding
        ? words(
            t('findings.ppo2High.confirm', {
              gas,
              depth,
              limit,
              ppo2: format.bar(finding.ppo2),
            }),
            'lessOxygen',
          )
        : words(
            t('findings.ppo2High.caution', {
              limit,
              setting: format.bar(finding.setting),
            }),
          );
    }
    case 'thinMargin':
      return words(
        t('findings.thinMargin', {
          gfHigh: finding.gfHigh,
          limit: finding.limit,
        }),
      );
    case 'modTooDeep':
      return words(
        t('findings.modTooDeep', {
          gas,
          mod: format.maxDepth(finding.modM),
          limit: format.maxDepth(finding.limitM),
        }),
        'correctMod',
      );
    case 'noHelium':
      return words(t('findings.noHelium', {gas}), 'checkMix');
    case 'hypoxic':
      return words(
        t(`findings.hypoxic.${level}`, {
          gas,
          depth: format.minDepth(finding.minDepthM),
        }),
        red && 'startBreathable',
      );
    case 'depthGap':
      return words(
        t('findings.depthGap', {
          from: format.maxDepth(finding.fromM),
          to: format.minDepth(finding.toM),
        }),
        'coverGap',
      );
    case 'startGas':
      return words(
        t('findings.startGas', {gas}),
        finding.wanted === 'bottom' ? 'bottomFirst' : 'diluentFirst',
      );
    case 'diluentRich':
      return words(
        t(`findings.diluentRich.${level}`, {
          gas,
          depth,
          ppo2: format.bar(finding.ppo2),
          limit: format.bar(finding.limit),
        }),
        'lessOxygen',
      );
    case 'setpointOverLimit':
      return words(
        t('findings.setpointOverLimit', {
          setpoint: format.bar(finding.setpoint),
          limit: format.bar(finding.limit),
        }),
      );
    case 'narcosis':
      return words(
        t('findings.narcosis', {
          gas,
          depth,
          end: format.end(finding.detail.exactEndM, finding.depthM),
          limit: format.depth(finding.limitM),
        }),
        lighter,
      );
    case 'density':
      return words(
        t('findings.density', {
          gas,
          depth,
          density: format.number(finding.density, 1, 1),
          limit: format.number(finding.limit, 1, 1),
        }),
        lighter,
      );
    case 'counterdiffusion':
      return words(
        t('findings.counterdiffusion', {
          gas,
          from: format.mix(finding.fromMix),
          rise: finding.n2Rise,
          fall: finding.heFall,
        }),
      );
    case 'duplicateGas':
      return words(
        t('findings.duplicateGas', {gas, number: finding.first + 1}),
      );
    case 'modeUnsupported':
      return words(
        t('findings.modeUnsupported', {
          mode: settingText(t, format, 'diveMode', finding.mode),
        }),
      );
    case 'modeConflict':
      return words(t(`findings.modeConflict.${finding.mode}`));
    case 'noBottomGas':
    case 'noBailout':
    case 'gaugeMode':
    case 'startGasOff':
      return words(t(`findings.${finding.code}`));
  }
};

export const findingText = (
  ...given: Parameters<typeof findingWords>
): string => {
  const {fact, advice} = findingWords(...given);
  return advice ? `${fact} ${advice}` : fact;
};

/** A change on its button. */
export const changeText = (
  t: TFunction,
  format: Format,
  change: ProfileChange,
  gases: Gas[],
): string => {
  const gas = 'gas' in change ? format.mix(gases[change.gas] ?? air) : '';
  switch (change.kind) {
    case 'depth':
      return t('fixes.depth', {depth: format.depth(change.plannedDepthM)});
    case 'settings':
      return Object.entries(change.values)
        .map(
          ([key, value]) =>
            `${settingName(t, key)} ${settingText(t, format, key, value)}`,
        )
        .join(', ');
    case 'mix':
      return [
        t('fixes.mix', {gas: format.shortMix(change.mix)}),
        ...(change.travel ? [changeText(t, format, change.travel, gases)] : []),
      ].join(' · ');
    case 'role':
      return t('common.labelled', {
        label: gas,
        text: t(`gas.roles.${change.role}`),
      });
    case 'clearMod':
      return t('fixes.clearMod');
    case 'moveFirst':
      return t('fixes.moveFirst', {gas});
    case 'add':
      return t('fixes.add', {gas: format.mix(change.added)});
  }
};
