import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  bestNitrox,
  bestTrimix,
  type GasReport,
  type MixNeed,
} from '../../diving';
import type {Finding, Gas, Mix} from '../../models';
import {useFormat} from '../format';
import {Banner, useStableCallback} from '../generic';
import {Findings} from './Findings';
import {GasFigures} from './GasFigures';
import {GasInputs} from './GasInputs';
import {MixShortcuts, type BestKind} from './MixShortcuts';

type Props = GasReport & {
  index: number;
  /** A figure is NaN while its text is no number. */
  gas: Gas;
  findings: Finding[];
  /** What "best" has to suit, where that is known. */
  need: Omit<MixNeed, 'role'> | null;
  onChange: (index: number, gas: Gas) => void;
};

const proposers = {nitrox: bestNitrox, trimix: bestTrimix};

/** The fields, live figures and warnings of one gas. */
export const GasFields = ({
  index,
  gas,
  band,
  load,
  findings,
  need,
  onChange,
}: Props): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const [unreached, setUnreached] = useState<{
    kind: BestKind;
    depthM: number;
  } | null>(null);

  const change = useStableCallback((changed: Partial<Gas>) => {
    setUnreached(null);
    onChange(index, {...gas, ...changed});
  });
  // A switch depth belongs to the mix that it was chosen for.
  const onMix = useStableCallback((mix: Mix) =>
    change({...mix, modLimitM: undefined}),
  );
  const onBest = useStableCallback((kind: BestKind) => {
    const mix =
      need && gas.role !== 'deco' && proposers[kind]({...need, role: gas.role});
    if (mix) {
      onMix(mix);
    } else if (need) {
      setUnreached({kind, depthM: need.plannedDepthM});
    }
  });

  return (
    <>
      <MixShortcuts
        onMix={onMix}
        onBest={gas.role !== 'deco' && need ? onBest : undefined}
      />
      {unreached && unreached.depthM === need?.plannedDepthM && (
        <Banner
          tone="caution"
          text={t(`gas.noBest.${unreached.kind}`, {
            depth: format.depth(unreached.depthM),
          })}
        />
      )}
      <GasInputs
        index={index}
        gas={gas}
        fullModM={band?.fullModM}
        onChange={change}
      />
      <GasFigures band={band} load={load} />
      <Findings
        findings={findings.filter(
          ({code}) => code !== 'mixInvalid' && code !== 'settingRange',
        )}
      />
    </>
  );
};
