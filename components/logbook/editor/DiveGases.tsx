import type {ReactElement} from 'react';
import {View} from 'react-native';
import {air, switchesOf} from '../../../diving';
import {diveLimits, type Dive} from '../../../models';
import {readDiveSamples, useLoad} from '../../../store';
import {layout} from '../../../stylesheets';
import {useFormat} from '../../format';
import {useField} from '../../forms';
import {MixFields, type MixText} from '../../gases/MixFields';
import {AppText, Button, IconButton, Panel, Section} from '../../generic';
import type {DiveFormProps} from './diveFields';

/** Samples name a gas by its place, so those up to the last one named can't be removed. */
const useFixedGases = (saved: Dive | undefined): number => {
  const samples = useLoad(readDiveSamples, saved?.id);
  if (!saved?.sampleCount) {
    return 0;
  }
  const named = samples?.ok
    ? Math.max(-1, ...switchesOf(samples.value)) + 1
    : Infinity;
  return Math.min(named, saved.gases.length);
};

export const DiveGases = ({
  form,
  saved,
}: DiveFormProps & {saved: Dive | undefined}): ReactElement => {
  const {t} = useFormat();
  const field = useField(form, 'gases');
  const fixed = useFixedGases(saved);
  const gases = field.value;
  const added: MixText = {
    o2: String(air.o2),
    he: String(air.he),
    role: 'bottom',
  };
  return (
    <Section title={t('logbook.fields.gases')}>
      {saved?.sampleCount ? (
        <AppText kind="small">{t('logbook.editor.gasesChangeMetrics')}</AppText>
      ) : null}
      {gases.map((gas, index) => (
        <Panel key={index}>
          <View style={layout.row}>
            <AppText kind="strong" style={layout.fill}>
              {t('gas.number', {number: index + 1})}
            </AppText>
            {index >= fixed && (
              <IconButton
                icon="trash"
                colour="danger"
                label={t('logbook.editor.removeGas', {number: index + 1})}
                onPress={() =>
                  field.onChange(gases.filter((_, i) => i !== index))
                }
              />
            )}
          </View>
          <MixFields
            {...gas}
            index={index}
            onChange={change =>
              field.onChange(
                gases.map((each, i) =>
                  i === index ? {...each, ...change} : each,
                ),
              )
            }
          />
        </Panel>
      ))}
      {gases.length < diveLimits.gases && (
        <Button
          icon="plus"
          label={t('logbook.editor.addGas')}
          onPress={() => field.onChange([...gases, added])}
        />
      )}
    </Section>
  );
};
