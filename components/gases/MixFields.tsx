import {memo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {heRule, o2Rule, readMix} from '../../diving';
import {gasRoles, mixFault, type GasRole} from '../../models';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {Banner, Choice, NumberField, useStableCallback} from '../generic';

/** A gas as typed. `readMix` gives it a meaning. */
export type MixText = {o2: string; he: string; role: GasRole};

type Props = MixText & {
  /** Counts from 0. */
  index: number;
  onChange: (change: Partial<MixText>) => void;
  /** A third field in the row. */
  children?: ReactNode;
};

type RoleProps = Pick<Props, 'index' | 'role' | 'onChange'>;

const RoleChoice = memo(({index, role, onChange}: RoleProps) => {
  const {t} = useTranslation();
  return (
    <Choice
      bare
      label={t('gas.field', {number: index + 1, field: t('gas.role')})}
      options={gasRoles.map(value => ({value, label: t(`gas.roles.${value}`)}))}
      value={role}
      onChange={chosen => onChange({role: chosen})}
    />
  );
});

/** Oxygen, helium and role, with the message for a mix that can't exist. */
export const MixFields = memo(
  ({index, o2, he, role, onChange, children}: Props): ReactElement => {
    const {t} = useTranslation();
    const format = useFormat();
    const onO2 = useStableCallback((text: string) => onChange({o2: text}));
    const onHe = useStableCallback((text: string) => onChange({he: text}));
    const typed = readMix(o2, he);
    const overfull = typed.mix !== null && mixFault(typed.mix) === 'sum';
    const fields = [
      {
        name: 'o2',
        text: o2,
        onText: onO2,
        message: typed.o2.fault && format.typingFault(typed.o2.fault, o2Rule),
      },
      {
        name: 'he',
        text: he,
        onText: onHe,
        message: typed.he.fault && format.typingFault(typed.he.fault, heRule),
      },
    ] as const;
    return (
      <>
        <View style={layout.columns}>
          {fields.map(({name, text, onText, message}) => (
            <NumberField
              key={name}
              label={t(`gas.${name}`)}
              spoken={t('gas.field', {
                number: index + 1,
                field: t(`gas.${name}`),
              })}
              unit={format.unit('percent')}
              value={text}
              error={Boolean(message) || overfull}
              onChangeText={onText}
              style={layout.narrowColumn}
            />
          ))}
          {children}
        </View>
        {fields.map(
          ({name, message}) =>
            message && (
              <Banner
                key={name}
                tone="danger"
                text={t('common.labelled', {
                  label: t(`gas.${name}`),
                  text: message,
                })}
              />
            ),
        )}
        {overfull && (
          <Banner tone="danger" text={t('findings.mixInvalid.sum')} />
        )}
        <RoleChoice index={index} role={role} onChange={onChange} />
      </>
    );
  },
);
