import type {ReactElement} from 'react';
import {editAccount, selectUser, useAppSelector, useCommand} from '../../store';
import type {ScreenProps} from '../navigation';
import {DetailsForm} from './DetailsForm';

export const AccountEditor = ({
  navigation,
}: ScreenProps<'AccountEditor'>): ReactElement | null => {
  const user = useAppSelector(selectUser);
  const {run, failure} = useCommand(editAccount);
  return (
    user && (
      <DetailsForm
        initial={user}
        failure={failure}
        onSubmit={async ({changes}, leave) =>
          (await run(changes)).ok && leave(navigation.goBack)
        }
      />
    )
  );
};
