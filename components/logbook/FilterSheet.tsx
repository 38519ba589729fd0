import type {ReactElement} from 'react';
import {View} from 'react-native';
import {noFilter, type DiveFilter, type MixKind} from '../../diving';
import {
  diveLimits,
  diveSchema,
  diveSources,
  type DiveSource,
} from '../../models';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {
  asIs,
  DateField,
  FormChoice,
  FormField,
  optional,
  useCodecs,
  useEditForm,
} from '../forms';
import {Button, Sheet} from '../generic';

const gasKinds = ['air', 'nitrox', 'trimix', 'heliox', 'oxygen'] as const;

type Props = {
  filter: DiveFilter;
  onApply: (filter: DiveFilter) => void;
  onClose: () => void;
};

export const FilterSheet = ({
  filter,
  onApply,
  onClose,
}: Props): ReactElement => {
  const {t} = useFormat();
  const codecs = useCodecs();
  const depth = optional(codecs.depth({min: 0, max: diveLimits.depthM}));
  const form = useEditForm({
    asksBeforeLeaving: false,
    initial: {...noFilter, ...filter},
    fields: {
      source: asIs<DiveSource | null>(),
      fromDate: optional(codecs.date()),
      toDate: optional(codecs.date({allowFuture: true})),
      site: optional(codecs.text(diveSchema.shape.siteName)),
      minDepthM: depth,
      maxDepthM: depth,
      gas: asIs<MixKind | null>(),
    },
    check: ({fromDate, toDate, minDepthM, maxDepthM}) => ({
      toDate:
        toDate !== null &&
        toDate < (fromDate ?? '') &&
        t('logbook.filters.datesReversed'),
      maxDepthM:
        maxDepthM !== null &&
        maxDepthM < (minDepthM ?? 0) &&
        t('logbook.filters.depthsReversed'),
    }),
  });
  const any = t('logbook.filters.any');
  const half = {form, style: layout.column};

  return (
    <Sheet
      title={t('logbook.filters.title')}
      onClose={onClose}
      footer={
        <View style={layout.columns}>
          <Button
            label={t('logbook.filters.clear')}
            onPress={() => onApply(noFilter)}
            style={layout.grow}
          />
          <Button
            kind="main"
            label={t('logbook.filters.apply')}
            onPress={() => form.submit(({values}) => onApply(values))}
            style={layout.grow}
          />
        </View>
      }>
      <FormChoice
        form={form}
        name="source"
        label={t('logbook.fields.source')}
        values={[null, ...diveSources]}
        labelOf={source => (source ? t(`logbook.sources.${source}`) : any)}
      />
      <View style={layout.columns}>
        <DateField
          form={form}
          style={layout.grow}
          name="fromDate"
          label={t('logbook.filters.fromDate')}
        />
        <DateField
          form={form}
          style={layout.grow}
          name="toDate"
          label={t('logbook.filters.toDate')}
        />
      </View>
      <FormField form={form} name="site" label={t('logbook.fields.site')} />
      <View style={layout.columns}>
        <FormField
          {...half}
          name="minDepthM"
          label={t('logbook.filters.minDepth')}
        />
        <FormField
          {...half}
          name="maxDepthM"
          label={t('logbook.filters.maxDepth')}
        />
      </View>
      <FormChoice
        form={form}
        name="gas"
        label={t('logbook.filters.gas')}
        values={[null, ...gasKinds]}
        labelOf={gas => (gas ? t(`logbook.filters.gases.${gas}`) : any)}
      />
    </Sheet>
  );
};
