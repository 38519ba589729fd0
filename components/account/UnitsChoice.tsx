import type {ReactElement} from 'react';
import {unitSystems} from '../../models';
import {
  editAccount,
  selectUnits,
  useAppSelector,
  useCommand,
} from '../../store';
import {useFormat} from '../format';
import {Choice, FailureBanner} from '../generic';

export const UnitsChoice = (): ReactElement => {
  const {t} = useFormat();
  const {run, failure} = useCommand(editAccount);
  return (
    <>
      <Choice
        label={t('account.units')}
        options={unitSystems.map(value => ({
          value,
          label: t(`account.${value}`),
        }))}
        value={useAppSelector(selectUnits)}
        onChange={units => run({units})}
      />
      <FailureBanner failure={failure} />
    </>
  );
};
