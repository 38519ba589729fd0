import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {depthUnit} from '../../diving';
import {diveLimits, diveSources} from '../../models';
import {layout} from '../../stylesheets';
import {DateField} from '../common/DateField';
import {useDraftForm, useTextBinding} from '../common/useDraftForm';
import {useFormat} from '../common/useFormat';
import {Button, Choice, NumberField, Sheet, TextField} from '../generic';
import {noFilters, readFilters, type Filters} from './filterDraft';

const gasKinds = ['air', 'nitrox', 'trimix', 'heliox', 'oxygen'] as const;

type Props = {
  filters: Filters;
  onApply: (filters: Filters) => void;
  onClose: () => void;
};

export const FilterSheet = ({
  filters,
  onApply,
  onClose,
}: Props): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const {control, handleSubmit} = useDraftForm(
    () => filters.draft,
    readFilters,
  );
  const {field: source} = useController({control, name: 'source'});
  const {field: gas} = useController({control, name: 'gas'});
  const any = {value: null, label: t('logbook.filters.any')};
  const depth = {
    keypad: 'decimal',
    unit: format.unit(depthUnit(format.units)),
    style: layout.column,
  } as const;
  return (
    <Sheet
      title={t('logbook.filters.title')}
      onClose={onClose}
      footer={
        <View style={layout.columns}>
          <Button
            label={t('logbook.filters.clear')}
            onPress={() => onApply(noFilters)}
            style={layout.grow}
          />
          <Button
            kind="main"
            label={t('logbook.filters.apply')}
            onPress={handleSubmit(read => onApply(read))}
            style={layout.grow}
          />
        </View>
      }>
      <Choice
        label={t('logbook.fields.source')}
        options={[
          any,
          ...diveSources.map(value => ({
            value,
            label: t(`logbook.sources.${value}`),
          })),
        ]}
        value={source.value}
        onChange={source.onChange}
      />
      <View style={layout.columns}>
        <DateField
          label={t('logbook.filters.fromDate')}
          style={layout.column}
          {...useTextBinding(control, 'fromDate')}
        />
        <DateField
          label={t('logbook.filters.toDate')}
          style={layout.column}
          {...useTextBinding(control, 'toDate')}
        />
      </View>
      <TextField
        label={t('logbook.fields.site')}
        maxLength={diveLimits.nameLength}
        {...useTextBinding(control, 'site')}
      />
      <View style={layout.columns}>
        <NumberField
          label={t('logbook.filters.minDepth')}
          {...depth}
          {...useTextBinding(control, 'minDepth')}
        />
        <NumberField
          label={t('logbook.filters.maxDepth')}
          {...depth}
          {...useTextBinding(control, 'maxDepth')}
        />
      </View>
      <Choice
        label={t('logbook.filters.gas')}
        options={[
          any,
          ...gasKinds.map(value => ({
            value,
            label: t(`logbook.filters.gases.${value}`),
          })),
        ]}
        value={gas.value}
        onChange={gas.onChange}
      />
    </Sheet>
  );
};
