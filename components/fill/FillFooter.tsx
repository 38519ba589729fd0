import {useState, type ReactElement} from 'react';
import {
  deepestFillPlanM,
  findingKey,
  type FillEntry,
  type FillPlan,
} from '../../diving';
import {deviceName, useFormat} from '../format';
import {findingWords, WorstWarning, type Fix} from '../gases';
import {Button, CheckRow, Note, useStableCallback} from '../generic';
import {changeLines} from '../push/changeLines';

type Props = {
  plan: FillPlan;
  pushing: boolean;
  onPlanDepth: (depthM: number) => void;
  onChoose: (slot: number, choice: FillEntry) => void;
  /** With the keys of the warnings that the diver has accepted. */
  onPush: (accepted: string[]) => void;
};

/** The red warnings, and all that changes beyond what was typed, directly above Push. */
export const FillFooter = ({
  plan,
  pushing,
  onPlanDepth,
  onChoose,
  onPush,
}: Props): ReactElement => {
  const format = useFormat();
  const {t} = format;
  const [ticked, setTicked] = useState<string[]>([]);
  const keys = plan.toConfirm.map(findingKey);
  const accepted = keys.every(key => ticked.includes(key));
  return (
    <>
      {plan.warnings.map((finding, place) => {
        const depthM =
          place === 0 ? deepestFillPlanM(plan, finding, format.units) : null;
        const fixes: Fix[] = depthM
          ? [
              {
                label: t('fixes.depth', {depth: format.depth(depthM)}),
                onPress: () => onPlanDepth(depthM),
              },
            ]
          : [];
        if (
          finding.code === 'modShallow' &&
          finding.detail.cause === 'ownLimit'
        ) {
          fixes.push({
            label: t('fixes.clearMod'),
            onPress: () => onChoose(finding.gas ?? 0, {modCleared: true}),
          });
        }
        // The editor's advice is left out, since this sheet can't add or reorder gases.
        const {fact} = findingWords(t, format, finding);
        const text =
          finding.code === 'noHelium'
            ? `${fact} ${t('fill.checkAnalysis')}`
            : fact;
        return <WorstWarning key={place} text={text} fixes={fixes} />;
      })}
      {keys.length > 0 && (
        <CheckRow
          label={t('push.accept', {count: keys.length})}
          checked={accepted}
          onChange={checked => setTicked(checked ? keys : [])}
        />
      )}
      {plan.unable.map(({device, block}) => (
        <Note
          key={device.id}
          tone="danger"
          text={
            block.code === 'tooManyGases'
              ? t('fill.tooFewSlots', {
                  name: deviceName(t, device),
                  limit: block.limit,
                })
              : t(
                  block.code === 'modeConflict'
                    ? 'fill.otherMode'
                    : 'fill.unable',
                  {name: deviceName(t, device)},
                )
          }
        />
      ))}
      {plan.targets.flatMap(({device, alsoChanges}) =>
        changeLines(t, format, alsoChanges).map(
          ({label, from, to, short, fromMix: gas = ''}) => (
            <Note
              key={device.id + label}
              tone="caution"
              text={t(short ? 'fill.alsoGets' : 'fill.alsoOff', {
                name: deviceName(t, device),
                from,
                to,
                gas,
              })}
            />
          ),
        ),
      )}
      <Button
        kind="main"
        icon="send"
        label={
          plan.targets.length > 1
            ? t('push.toComputers', {count: plan.targets.length})
            : t('push.action')
        }
        disabled={!plan.canPush || !accepted || pushing}
        onPress={useStableCallback(() => onPush(keys))}
      />
    </>
  );
};
