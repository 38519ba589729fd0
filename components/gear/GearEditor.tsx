import type {ReactElement} from 'react';
import {blankGear, gearTypes, type NumberRule} from '../../diving';
import {gearItemSchema, gearLimits} from '../../models';
import {
  removeGear,
  saveGearEdit,
  selectGearById,
  useAppSelector,
  useCommand,
} from '../../store';
import {useFormat} from '../format';
import {
  asIs,
  DateField,
  FormChoice,
  FormField,
  FormScreen,
  optional,
  useCodecs,
  useEditForm,
} from '../forms';
import {DeleteButton} from '../generic';
import type {ScreenProps} from '../navigation';
import {knownType} from './gearName';

const intervalRule: NumberRule = {
  unit: 'months',
  min: 1,
  max: gearLimits.intervalMonths,
  decimals: 0,
};

export const GearEditor = ({
  route,
  navigation,
}: ScreenProps<'GearEditor'>): ReactElement => {
  const {t} = useFormat();
  const codecs = useCodecs();
  const gearId = route.params?.gearId;
  const saved = useAppSelector(state => selectGearById(state)[gearId ?? '']);
  const save = useCommand(saveGearEdit);
  const removal = useCommand(removeGear);
  const {shape} = gearItemSchema;
  const date = optional(codecs.date());
  const form = useEditForm({
    fields: {
      type: asIs<string>(),
      brand: codecs.text(shape.brand),
      model: codecs.text(shape.model),
      serial: codecs.text(shape.serial),
      purchasedAt: date,
      serviceIntervalMonths: optional(codecs.number(intervalRule)),
      lastServiceAt: date,
      notes: codecs.text(shape.notes),
    },
    initial: saved ? {...saved, type: knownType(saved)} : blankGear,
    check: ({serviceIntervalMonths, purchasedAt, lastServiceAt}) => ({
      lastServiceAt: lastServiceAt
        ? lastServiceAt < (purchasedAt ?? '') && t('gear.serviceBeforePurchase')
        : serviceIntervalMonths !== null && !purchasedAt && t('gear.needsDate'),
    }),
  });
  const close = (): void => form.leave(navigation.goBack);

  return (
    <FormScreen
      form={form}
      failure={save.failure}
      onSubmit={async ({changes}) =>
        (await save.run({gearId, changes})).ok && close()
      }>
      <FormChoice
        form={form}
        name="type"
        label={t('gear.fields.type')}
        values={gearTypes}
        labelOf={type => t(`gear.types.${type}`)}
      />
      {(['brand', 'model', 'serial'] as const).map(name => (
        <FormField
          key={name}
          form={form}
          name={name}
          label={t(`gear.fields.${name}`)}
          autoCorrect={false}
          autoCapitalize={name === 'serial' ? 'characters' : undefined}
        />
      ))}
      <DateField
        form={form}
        name="purchasedAt"
        label={t('gear.fields.purchasedAt')}
      />
      <FormField
        form={form}
        name="serviceIntervalMonths"
        label={t('gear.fields.interval')}
        hint={t('gear.intervalHint')}
      />
      <DateField
        form={form}
        name="lastServiceAt"
        label={t('gear.fields.lastServiceAt')}
      />
      <FormField
        multiline
        form={form}
        name="notes"
        label={t('gear.fields.notes')}
      />
      {gearId && (
        <DeleteButton
          label={t('gear.delete')}
          title={t('gear.deleteTitle')}
          text={t('gear.deleteText')}
          id={gearId}
          removal={removal}
          onDeleted={close}
        />
      )}
    </FormScreen>
  );
};
