import type {ReactElement} from 'react';
import {
  selectUser,
  useAppSelector,
  useFollowMutation,
  usePersonQuery,
} from '../../store';
import {useFormat} from '../format';
import {Button} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {ActionFailure, RemotePage} from '../remote';
import {PersonActions} from './Blocking';
import {
  PersonFigures,
  PersonHead,
  SharedByPerson,
  ShopDetails,
} from './PersonPage';

export const PersonView = ({route}: ScreenProps<'Person'>): ReactElement => {
  const {t} = useFormat();
  const {userId} = route.params;
  const own = useAppSelector(selectUser)?.id === userId;
  const query = usePersonQuery(userId);
  const [follow, {isLoading, error}] = useFollowMutation();
  const followed = query.currentData?.followed;
  return (
    <RemotePage
      query={query}
      footer={
        !own && (
          <>
            <ActionFailure error={error} />
            <Button
              kind={followed ? 'plain' : 'main'}
              label={t(followed ? 'people.unfollow' : 'people.follow')}
              busy={isLoading || query.isFetching}
              onPress={() => follow({id: userId, followed: !followed})}
            />
          </>
        )
      }>
      {person => (
        <>
          <PersonHead person={person} />
          {person.shop && <ShopDetails id={person.id} shop={person.shop} />}
          <PersonFigures
            divesLabel={t('people.sharedDives')}
            totals={person.figures}
            person={person}
            follows={person}
          />
          {!own && <PersonActions person={person} />}
          <SharedByPerson person={person} />
        </>
      )}
    </RemotePage>
  );
};
