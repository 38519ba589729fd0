import type {TFunction} from 'i18next';
import type {Finding} from '../../models';
import {settingName, settingText, type Format} from '../format';

/** A finding in words: the gas, the numbers and the way out. */
export const findingText = (
  t: TFunction,
  format: Format,
  finding: Finding,
): string => {
  const level = finding.level === 'caution' ? 'caution' : 'confirm';
  const gas = 'mix' in finding ? format.mix(finding.mix) : '';
  const depth = 'depthM' in finding ? format.depth(finding.depthM) : '';
  switch (finding.code) {
    case 'mixInvalid':
      return t(`findings.mixInvalid.${finding.fault}`);
    case 'tooManyGases':
      return t('findings.tooManyGases', {limit: finding.limit});
    case 'settingRange':
      return t('findings.settingRange', {
        name:
          finding.gas === undefined
            ? settingName(t, finding.key)
            : t('gas.number', {number: finding.gas + 1}),
      });
    case 'settingOrder':
      return t('findings.settingOrder', {
        name: settingName(t, finding.key),
        value: settingText(t, format, finding.key, finding.value),
        upperName: settingName(t, finding.upperKey),
        upper: settingText(t, format, finding.upperKey, finding.upper),
      });
    case 'modShallow':
      return t(`findings.modShallow.${level}`, {
        gas,
        depth,
        mod: format.maxDepth(finding.modM),
      });
    case 'ppo2High':
      return 'mix' in finding
        ? t('findings.ppo2High.confirm', {
            gas,
            depth,
            ppo2: format.bar(finding.ppo2),
            limit: format.bar(finding.limit),
          })
        : t('findings.ppo2High.caution', {
            setting: format.bar(finding.setting),
            limit: format.bar(finding.limit),
          });
    case 'thinMargin':
      return t('findings.thinMargin', {
        gfHigh: finding.gfHigh,
        limit: finding.limit,
      });
    case 'hypoxic':
      return t(`findings.hypoxic.${level}`, {
        gas,
        depth: format.minDepth(finding.minDepthM),
      });
    case 'depthGap':
      return t('findings.depthGap', {
        from: format.maxDepth(finding.fromM),
        to: format.minDepth(finding.toM),
      });
    case 'startGas':
      return t(`findings.startGas.${finding.wanted}`, {gas});
    case 'diluentRich':
      return t(`findings.diluentRich.${level}`, {
        gas,
        depth,
        ppo2: format.bar(finding.ppo2),
        limit: format.bar(finding.limit),
      });
    case 'setpointOverLimit':
      return t('findings.setpointOverLimit', {
        setpoint: format.bar(finding.setpoint),
        limit: format.bar(finding.limit),
      });
    case 'narcosis':
      return t('findings.narcosis', {
        gas,
        depth,
        end: format.depth(finding.endM),
        limit: format.depth(finding.limitM),
      });
    case 'density':
      return t('findings.density', {
        gas,
        depth,
        density: format.number(finding.density, 1, 1),
        limit: format.number(finding.limit, 1, 1),
      });
    case 'counterdiffusion':
      return t('findings.counterdiffusion', {
        gas,
        from: format.mix(finding.fromMix),
        rise: finding.n2Rise,
        fall: finding.heFall,
      });
    case 'duplicateGas':
      return t('findings.duplicateGas', {gas, number: finding.first + 1});
    case 'modeUnsupported':
      return t('findings.modeUnsupported', {
        mode: settingText(t, format, 'diveMode', finding.mode),
      });
    case 'modeConflict':
      return t(`findings.modeConflict.${finding.mode}`);
    case 'noBottomGas':
    case 'noBailout':
    case 'gaugeMode':
    case 'startGasOff':
      return t(`findings.${finding.code}`);
  }
};
