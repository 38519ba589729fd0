import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {gasRoles, type GasRole} from '../../models';
import {Choice} from '../generic';

type Props = {number: number; role: GasRole; onChange: (role: GasRole) => void};

export const RoleChoice = memo(
  ({number, role, onChange}: Props): ReactElement => {
    const {t} = useTranslation();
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
