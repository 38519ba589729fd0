import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Dive} from '../../../models';
import {layout} from '../../../stylesheets';
import {minutesText, useFormat} from '../../format';
import {DateField, FormField} from '../../forms';
import {LabelledRow} from '../../generic';
import type {DiveFormProps} from './diveFields';

/** When, how deep and how long. What a computer measured stays as its chart shows it. */
export const MeasurementFields = ({
  form,
  saved,
}: DiveFormProps & {saved: Dive | undefined}): ReactElement => {
  const format = useFormat();
  const {t} = format;
  const half = {form, style: layout.column};
  return (
    <>
      <View style={layout.columns}>
        <DateField
          form={form}
          name="date"
          label={t('logbook.fields.date')}
          style={layout.grow}
        />
        <DateField
          form={form}
          name="time"
          mode="time"
          label={t('logbook.fields.time')}
          style={layout.grow}
        />
      </View>
      {saved && saved.sampleCount > 0 ? (
        <View>
          <LabelledRow
            label={t('logbook.fields.maxDepth')}
            value={format.depth(saved.maxDepthM)}
          />
          <LabelledRow
            label={t('logbook.fields.duration')}
            value={minutesText(format, saved.durationSec)}
          />
        </View>
      ) : (
        <View style={layout.columns}>
          <FormField
            {...half}
            name="maxDepthM"
            label={t('logbook.fields.maxDepth')}
          />
          <FormField
            {...half}
            name="durationSec"
            label={t('logbook.fields.duration')}
          />
        </View>
      )}
      <View style={layout.columns}>
        <FormField
          {...half}
          name="minTempC"
          label={t('logbook.fields.temperature')}
        />
        <FormField
          {...half}
          name="visibilityM"
          label={t('logbook.fields.visibility')}
        />
      </View>
    </>
  );
};
