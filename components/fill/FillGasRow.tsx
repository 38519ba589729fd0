import isEqual from 'fast-deep-equal';
import {memo, useState, type ReactElement} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import {air, type FillEntry, type FillRow} from '../../diving';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {fieldText} from '../forms';
import {findingWords, GasField, useGasCodecs, type GasDraft} from '../gases';
import {AppText, Button, LiveText, Note, Toggle} from '../generic';
import {roleText} from '../push/cardLines';

type Props = {
  row: FillRow;
  draft: GasDraft;
  fault: string | undefined;
  /** The only gas, and no trimix. */
  single: boolean;
  onChange: (draft: GasDraft) => void;
  onChoose: (slot: number, choice: FillEntry) => void;
};

/** One cylinder: its analysis, its MOD, and whether it is carried. */
export const FillGasRow = memo(
  ({row, draft, fault, single, onChange, onChoose}: Props): ReactElement => {
    const format = useFormat();
    const {t} = format;
    const codecs = useGasCodecs();
    const [heliumAdded, setHeliumAdded] = useState(false);
    const {slot, carried, modM, farFrom, cautions} = row;
    const {base} = draft;
    const name = format.mix(base);
    const simple = single && !heliumAdded && !draft.he.text;
    const field = {draft, onChange, number: slot + 1, selectTextOnFocus: true};
    return (
      <View style={layout.tight}>
        <View style={styles.heading}>
          <AppText
            kind="strong"
            colour={carried ? 'text' : 'muted'}
            style={layout.shrink}>
            {single
              ? t('fill.now', {gas: name})
              : `${name} · ${roleText(t, base)}`}
          </AppText>
          {slot > 0 && (
            <View style={styles.carried}>
              <Toggle
                label={t('fill.carried')}
                spoken={t('common.labelled', {
                  label: t('fill.carried'),
                  text: name,
                })}
                value={carried}
                onChange={chosen => onChoose(slot, {carried: chosen})}
              />
            </View>
          )}
        </View>
        {carried && (
          <>
            <View style={styles.fields}>
              <GasField
                {...field}
                {...(single
                  ? {label: t('fill.analysed'), spoken: undefined}
                  : {placeholder: codecs.o2.show(base.analysedO2 ?? base.o2)})}
                name="o2"
                autoFocus={slot === 0}
                style={simple ? styles.wideField : styles.field}
              />
              {!simple && (
                <GasField
                  {...field}
                  name="he"
                  placeholder={codecs.he.show(base.he)}
                  style={styles.field}
                />
              )}
              <View style={styles.mod}>
                <AppText kind="label">{t('gas.mod')}</AppText>
                <LiveText
                  testID="fill-mod"
                  style={simple ? styles.large : styles.medium}>
                  {modM === null || (single && !draft.o2.text)
                    ? '–'
                    : format.maxDepth(modM)}
                </LiveText>
              </View>
            </View>
            {fault ? <Note tone="danger" text={fault} /> : null}
            {farFrom && (
              <Note
                tone="caution"
                text={t('fill.farFromPlan', {gas: format.mix(farFrom)})}
              />
            )}
            {cautions.map(finding => (
              <Note
                key={finding.code}
                tone="caution"
                text={findingWords(t, format, finding).fact}
              />
            ))}
          </>
        )}
        {simple && (
          <View style={styles.shortcuts}>
            <Button
              label={format.mix(air)}
              onPress={() =>
                onChange({...draft, o2: fieldText(codecs.o2, air.o2)})
              }
              style={layout.share}
            />
            <Button
              icon="plus"
              label={t('fill.addHelium')}
              onPress={() => setHeliumAdded(true)}
              style={layout.share}
            />
          </View>
        )}
      </View>
    );
  },
  isEqual,
);

const textScale = PixelRatio.getFontScale();

// The fields have fixed widths, so that a longer MOD never resizes the one that is being typed in.
const styles = StyleSheet.create({
  heading: {...layout.wrap, rowGap: 0, justifyContent: 'space-between'},
  carried: {minWidth: 130 * textScale},
  fields: {...layout.columns, alignItems: 'flex-end'},
  field: {width: 92 * textScale},
  wideField: {width: 140 * textScale},
  mod: {flexGrow: 1, alignItems: 'flex-end'},
  large: {fontSize: 44, fontWeight: '700', lineHeight: 50},
  medium: {fontSize: 25, fontWeight: '700', paddingVertical: 10},
  shortcuts: {...layout.wrap, paddingTop: 8},
});
