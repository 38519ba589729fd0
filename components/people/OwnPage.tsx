import {useMemo, type ReactElement} from 'react';
import {diveTotals} from '../../diving';
import type {User} from '../../models';
import {
  selectDivesNewestFirst,
  selectUser,
  useAppSelector,
  usePersonQuery,
} from '../../store';
import {BenefitsLink} from '../benefits/BenefitsLink';
import {PostsPreview} from '../community/PostLists';
import {useFormat} from '../format';
import {Banner, Button, Note} from '../generic';
import {useAppNavigation} from '../navigation/routes';
import {Remote} from '../remote';
import {
  PersonFigures,
  PersonHead,
  SharedByPerson,
  ShopDetails,
} from './PersonPage';

const UserPage = ({user}: {user: User}): ReactElement => {
  const {t} = useFormat();
  const navigation = useAppNavigation();
  const dives = useAppSelector(selectDivesNewestFirst);
  const totals = useMemo(() => diveTotals(dives), [dives]);
  const query = usePersonQuery(user.id);
  const shop = user.accountType === 'shop' ? query.data?.shop : null;
  return (
    <>
      <PersonHead
        person={{...user, displayName: shop?.name ?? user.displayName}}
      />
      {query.data?.suspended && (
        <Banner tone="caution" text={t('failure.suspended')} />
      )}
      <BenefitsLink />
      <PersonFigures
        divesLabel={t('people.dives')}
        totals={totals}
        person={user}
        follows={query.data}
      />
      <Note tone="info" text={t('people.anyoneFollows')} />
      <Remote query={query}>
        {person => (
          <>
            {user.accountType === 'shop' && (
              <>
                {person.shop ? (
                  <ShopDetails id={user.id} shop={person.shop} />
                ) : (
                  <Note tone="caution" text={t('people.shop.missing')} />
                )}
                <Button
                  icon="edit"
                  label={t('people.shop.edit')}
                  onPress={() =>
                    navigation.push('ShopEditor', {shop: person.shop})
                  }
                />
              </>
            )}
            <PostsPreview
              title={t('people.hiddenPosts')}
              filter={{hidden: true}}
            />
            <SharedByPerson person={person} />
          </>
        )}
      </Remote>
    </>
  );
};

/** The top of the Profile tab. Its figures come from the phone, private dives included. */
export const OwnPage = (): ReactElement | null => {
  const user = useAppSelector(selectUser);
  return user && <UserPage user={user} />;
};
