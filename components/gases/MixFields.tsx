import type {ReactElement} from 'react';
import {View} from 'react-native';
import {heRule, o2Rule, readMix} from '../../diving';
import {mixFault, type GasRole} from '../../models';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {FieldMessage} from '../forms';
import {Banner, TextField} from '../generic';
import {useGasCodecs} from './gasDraft';
import {RoleChoice} from './RoleChoice';

/** A logged dive's gas as typed. `readMix` gives it a meaning. */
export type MixText = {o2: string; he: string; role: GasRole};

type Props = MixText & {
  /** Counts from 0. */
  index: number;
  onChange: (change: Partial<MixText>) => void;
};

/** Oxygen, helium and role, with the message for a mix that can't exist. */
export const MixFields = ({
  index,
  role,
  onChange,
  ...texts
}: Props): ReactElement => {
  const format = useFormat();
  const {t} = format;
  const codecs = useGasCodecs();
  const typed = readMix(texts.o2, texts.he);
  const overfull = typed.mix !== null && mixFault(typed.mix) === 'sum';
  const fields = (['o2', 'he'] as const).map(name => {
    const {fault} = typed[name];
    return {
      name,
      label: t(`gas.${name}`),
      error:
        fault && format.typingFault(fault, name === 'o2' ? o2Rule : heRule),
    };
  });
  return (
    <>
      <View style={layout.columns}>
        {fields.map(({name, label, error}) => (
          <TextField
            key={name}
            {...codecs[name].input}
            label={label}
            spoken={t('gas.field', {number: index + 1, field: label})}
            value={texts[name]}
            error={Boolean(error) || overfull}
            onChangeText={text => onChange({[name]: text})}
            style={layout.narrowColumn}
          />
        ))}
      </View>
      {fields.map(({name, ...message}) => (
        <FieldMessage key={name} {...message} />
      ))}
      {overfull && <Banner tone="danger" text={t('findings.mixInvalid.sum')} />}
      <RoleChoice
        number={index + 1}
        role={role}
        onChange={chosen => onChange({role: chosen})}
      />
    </>
  );
};
