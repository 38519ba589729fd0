import type {ReactElement} from 'react';
import {Linking, View} from 'react-native';
import type {Totals} from '../../diving';
import {websiteSchema, type Person, type Shop} from '../../models';
import {layout} from '../../stylesheets';
import {accountIcons} from '../community/Links';
import {PostsPreview} from '../community/PostLists';
import {DivesPreview} from '../community/SharedDives';
import {totalTimeText, useFormat} from '../format';
import {AppText, Icon, LabelledRow, LinkRow, Pill, Section} from '../generic';
import {PositionRow} from '../places/PositionRow';

type HeadProps = {
  person: Pick<Person, 'displayName' | 'accountType' | 'experienceLevel'>;
};

export const PersonHead = ({person}: HeadProps): ReactElement => {
  const {t} = useFormat();
  return (
    <View style={layout.row}>
      <Icon name={accountIcons[person.accountType]} size={48} />
      <View style={[layout.fill, layout.tight]}>
        <AppText kind="heading">{person.displayName}</AppText>
        <View style={layout.wrap}>
          <Pill text={t(`people.type.${person.accountType}`)} />
          {person.accountType !== 'shop' && (
            <Pill text={t(`people.level.${person.experienceLevel}`)} />
          )}
        </View>
      </View>
    </View>
  );
};

type FiguresProps = {
  divesLabel: string;
  totals: Totals;
  person: Pick<Person, 'accountType' | 'certCount'>;
  follows?: Pick<Person, 'followerCount' | 'followingCount'>;
};

export const PersonFigures = ({
  divesLabel,
  totals,
  person,
  follows,
}: FiguresProps): ReactElement => {
  const format = useFormat();
  const {t} = format;
  return (
    <View>
      <LabelledRow label={divesLabel} value={format.number(totals.dives)} />
      {totals.dives > 0 && (
        <>
          <LabelledRow
            label={t('people.bottomTime')}
            value={totalTimeText(t, format, totals.bottomSec)}
          />
          <LabelledRow
            label={t('people.deepest')}
            value={format.depth(totals.deepestM)}
          />
        </>
      )}
      {person.accountType !== 'shop' && (
        <LabelledRow
          label={t('people.certifications')}
          value={format.number(person.certCount)}
        />
      )}
      {follows && (
        <>
          <LabelledRow
            label={t('people.followers')}
            value={format.number(follows.followerCount)}
          />
          <LabelledRow
            label={t('people.following')}
            value={format.number(follows.followingCount)}
          />
        </>
      )}
    </View>
  );
};

export const ShopDetails = ({
  id,
  shop,
}: {
  id: string;
  shop: Shop;
}): ReactElement => {
  const {t} = useFormat();
  const website = websiteSchema.safeParse(shop.website).data;
  return (
    <Section title={t('people.shop.title')}>
      {shop.services.length > 0 && (
        <View style={layout.tight}>
          <AppText kind="label">{t('people.shop.services')}</AppText>
          {shop.services.map((service, index) => (
            <AppText key={index}>{service}</AppText>
          ))}
        </View>
      )}
      <PositionRow kind="shop" place={{...shop, id}} />
      {website && (
        <LinkRow
          icon="globe"
          title={website}
          onPress={() => Linking.openURL(website)}
        />
      )}
    </Section>
  );
};

/** What a person has shared, as far as the reader may see it. */
export const SharedByPerson = ({person}: {person: Person}): ReactElement => {
  const {t} = useFormat();
  const {id, accountType} = person;
  return (
    <>
      {accountType === 'shop' && (
        <DivesPreview
          title={t('people.shop.dives')}
          empty={t('people.shop.noDives')}
          filter={{of: 'shop', id}}
        />
      )}
      {accountType === 'photographer' && (
        <DivesPreview
          title={t('people.gallery')}
          empty={t('people.noPhotos')}
          filter={{of: 'gallery', id}}
        />
      )}
      <DivesPreview
        title={t('people.sharedDives')}
        empty={t('people.noDives')}
        filter={{of: 'diver', id}}
      />
      <PostsPreview
        title={t('people.posts')}
        empty={t('people.noPosts')}
        filter={{authorId: id}}
      />
    </>
  );
};
