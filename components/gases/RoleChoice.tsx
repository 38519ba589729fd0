import {memo, type ReactElement} from 'react';
import {gasRoles, type GasRole} from '../../models';
import {useFormat} from '../format';
import {Choice} from '../generic';

type Props = {number: number; role: GasRole; onChange: (role: GasRole) => void};

export const RoleChoice = memo(
  ({number, role, onChange}: Props): ReactElement => {
    const {t} = useFormat();
    return (
      <Choice
        bare
        label={t('gas.field', {number, field: t('gas.role')})}
        options={gasRoles.map(value => ({
          value,
          label: t(`gas.roles.${value}`),
        }))}
        value={role}
        onChange={onChange}
      />
    );
  },
);
