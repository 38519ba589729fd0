import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {depthUnit} from '../../../diving';
import type {Dive} from '../../../models';
import {layout} from '../../../stylesheets';
import {DateField, dateKeyboard} from '../../common/DateField';
import {useTextBinding} from '../../common/useDraftForm';
import {useFormat} from '../../common/useFormat';
import {LabelledRow, NumberField, TextField} from '../../generic';
import {minutesText} from '../diveText';
import {temperatureRule} from './diveDraft';
import type {PartProps} from './types';

/** When, how deep and how long. What a computer measured stays as its chart shows it. */
export const FigureFields = ({
  control,
  saved,
}: PartProps & {saved: Dive | undefined}): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const date = useTextBinding(control, 'date');
  const time = useTextBinding(control, 'time');
  const maxDepth = useTextBinding(control, 'maxDepth');
  const duration = useTextBinding(control, 'duration');
  const temperature = useTextBinding(control, 'temperature');
  const visibility = useTextBinding(control, 'visibility');
  const length = format.unit(depthUnit(format.units));
  return (
    <>
      <DateField recent label={t('logbook.fields.date')} {...date} />
      <TextField
        label={t('logbook.fields.time')}
        keyboardType={dateKeyboard}
        autoCorrect={false}
        selectTextOnFocus
        maxLength={20}
        {...time}
      />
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
          <NumberField
            label={t('logbook.fields.maxDepth')}
            keypad="decimal"
            unit={length}
            style={layout.column}
            {...maxDepth}
          />
          <NumberField
            label={t('logbook.fields.duration')}
            unit={format.unit('min')}
            style={layout.column}
            {...duration}
          />
        </View>
      )}
      <View style={layout.columns}>
        <NumberField
          label={t('logbook.fields.temperature')}
          keypad="signed"
          unit={format.unit(temperatureRule(format.units).unit)}
          style={layout.column}
          {...temperature}
        />
        <NumberField
          label={t('logbook.fields.visibility')}
          keypad="decimal"
          unit={length}
          style={layout.column}
          {...visibility}
        />
      </View>
    </>
  );
};
