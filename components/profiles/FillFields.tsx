import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {GasReport} from '../../diving';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {ParsedField} from '../forms';
import {gasFieldId, useGasCodecs, withTypedO2, type GasDraft} from '../gases';
import {AppText, LiveText} from '../generic';

type Props = {
  draft: GasDraft;
  report: GasReport | null;
  single: boolean;
  onChange: (draft: GasDraft) => void;
};

/** One cylinder's analysis, and its MOD in large type. */
export const FillFields = ({
  draft,
  report,
  single,
  onChange,
}: Props): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const codecs = useGasCodecs();
  const {key, base} = draft;
  const field = (name: 'o2' | 'he') => ({
    id: gasFieldId(key, name),
    label: single ? t('fill.analysed') : t(`gas.${name}`),
    spoken: single
      ? undefined
      : t('gas.field', {number: key + 1, field: t(`gas.${name}`)}),
    codec: codecs[name],
    value: draft[name],
    selectTextOnFocus: true,
    style: single ? styles.field : layout.narrowColumn,
  });
  return (
    <View style={layout.tight}>
      {!single && (
        <AppText kind="strong">{`${format.mix(base)} · ${t(`gas.roles.${base.role}`)}`}</AppText>
      )}
      <View style={styles.fill}>
        <ParsedField
          {...field('o2')}
          autoFocus={key === 0}
          onChange={o2 => onChange(withTypedO2(draft, o2, true))}
        />
        {!single && (
          <ParsedField
            {...field('he')}
            onChange={he => onChange({...draft, he})}
          />
        )}
        <View style={styles.mod}>
          <AppText kind="label">{t('gas.mod')}</AppText>
          <LiveText
            testID="fill-mod"
            style={single ? styles.large : styles.medium}>
            {report ? format.maxDepth(report.band.exactModM) : '–'}
          </LiveText>
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {...layout.columns, alignItems: 'flex-end'},
  field: {...layout.column, minWidth: 150},
  mod: {flexGrow: 1, minWidth: 90, alignItems: 'flex-end'},
  large: {fontSize: 44, fontWeight: '700', lineHeight: 50},
  medium: {fontSize: 28, fontWeight: '700', paddingVertical: 8},
});
