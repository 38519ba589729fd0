import {memo, useCallback, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  isKnownGas,
  mixesFor,
  sameMix,
  withFill,
  withoutOwnMod,
  withUsualSwitch,
  type BestMixes,
} from '../../diving';
import type {GasRole, Mix} from '../../models';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {FieldMessage} from '../forms';
import {Button, IconButton, Note, Panel, useStableCallback} from '../generic';
import {Findings} from './Findings';
import {
  draftOfGas,
  isOverfull,
  modOfDraft,
  useGasCodecs,
  type GasDraft,
  type GasItem,
} from './gasDraft';
import {GasField} from './GasField';
import {GasFigures} from './GasFigures';
import {MixChips} from './MixChips';
import {RoleChoice} from './RoleChoice';

type Props = {
  item: GasItem;
  /** A single nitrox, which shows no helium or role until they are asked for. */
  simple: boolean;
  first: boolean;
  last: boolean;
  best: BestMixes | null;
  onChange: (draft: GasDraft) => void;
  onRemove: (key: number) => void;
  onMove?: (key: number, by: -1 | 1) => void;
};

type ActionProps = Pick<Props, 'first' | 'last' | 'onRemove' | 'onMove'> & {
  gasKey: number;
  number: number;
  onMore?: () => void;
};

const GasActions = memo(
  ({gasKey, number, first, last, onRemove, onMove, onMore}: ActionProps) => {
    const {t} = useFormat();
    return (
      <View style={layout.wrap}>
        {onMore && (
          <Button
            kind="quiet"
            icon="plus"
            label={t('gas.more')}
            onPress={onMore}
          />
        )}
        {onMove && !(first && last) && (
          <>
            <IconButton
              icon="up"
              label={t('profiles.moveUp', {number})}
              disabled={first}
              onPress={() => onMove(gasKey, -1)}
            />
            <IconButton
              icon="down"
              label={t('profiles.moveDown', {number})}
              disabled={last}
              onPress={() => onMove(gasKey, 1)}
            />
          </>
        )}
        <View style={layout.fill} />
        {(onMove || !first) && (
          <IconButton
            icon="trash"
            colour="danger"
            label={t('profiles.removeGas', {number})}
            onPress={() => onRemove(gasKey)}
          />
        )}
      </View>
    );
  },
);

/** The open gas: its fields, role, figures and warnings, and the mixes that suit its role. */
export const GasEditor = ({
  item,
  simple,
  best,
  onChange,
  ...actions
}: Props): ReactElement => {
  const format = useFormat();
  const {t} = format;
  const codecs = useGasCodecs();
  const {draft, gas, number, report, findings} = item;
  const [asked, setAsked] = useState(!simple);
  const full = asked || !simple;
  const known = isKnownGas(gas) ? gas : null;
  const mod = modOfDraft(draft);
  const band = report?.band;
  // In feet, oxygen's 6 m reads as the 20 ft that was typed.
  const modUnused =
    band &&
    typeof mod.value === 'number' &&
    format.maxDepth(mod.value) !== format.maxDepth(band.exactModM);
  const field = {draft, number, onChange};
  const overfull = isOverfull(draft);

  // Its own chip changes nothing, so it keeps its switch depth and its analysis.
  const onMix = useStableCallback((mix: Mix) => {
    if (!known || !sameMix(known, mix)) {
      const chosen = withUsualSwitch(
        withFill(withoutOwnMod(draft.base), mix),
        format.units,
      );
      onChange(draftOfGas(codecs, chosen, draft.key));
    }
  });
  const onRole = useStableCallback((role: GasRole) =>
    onChange({...draft, base: {...draft.base, role}}),
  );
  const onMore = useCallback(() => setAsked(true), []);

  return (
    <Panel style={styles.panel}>
      <MixChips
        role={gas.role}
        chosen={mixesFor(gas.role).find(mix => known && sameMix(mix, known))}
        best={best}
        withHelium={full}
        onMix={onMix}
      />
      <View style={layout.columns}>
        <GasField name="o2" {...field} />
        {full && <GasField name="he" {...field} />}
        <GasField
          name="mod"
          {...field}
          placeholder={band && codecs.mod.show(band.fullModM)}
        />
      </View>
      <FieldMessage label={t('gas.o2')} error={draft.o2.error} />
      <FieldMessage
        label={t('gas.he')}
        error={overfull ? t('findings.mixInvalid.sum') : draft.he.error}
      />
      <FieldMessage label={t('gas.mod')} error={mod.error} />
      {modUnused && (
        <Note
          tone="caution"
          text={t('gas.limitTooDeep', {
            mod: format.maxDepth(band.exactModM),
            limit: format.bar(band.ppo2Limit),
          })}
        />
      )}
      {known?.analysedO2 !== undefined && known.analysedO2 !== known.o2 && (
        <Note
          tone="info"
          text={t('gas.analysedNote', {o2: format.amount(known.o2, 'percent')})}
        />
      )}
      {full && <RoleChoice number={number} role={gas.role} onChange={onRole} />}
      <GasFigures
        report={report}
        loop={gas.role === 'diluent'}
        warned={findings.map(({code}) => code)}
        full={full}
      />
      <Findings findings={findings} withHelium={full} />
      <GasActions
        {...actions}
        gasKey={draft.key}
        number={number}
        onMore={full ? undefined : onMore}
      />
    </Panel>
  );
};

const styles = StyleSheet.create({panel: {marginBottom: 10, paddingBottom: 4}});
