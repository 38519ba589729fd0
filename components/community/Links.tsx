import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {IconName} from '../../assets/icons';
import type {AccountType, Author} from '../../models';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {AppText, Icon, Touchable} from '../generic';
import {useAppNavigation} from '../navigation/routes';
import {useSignedIn} from '../remote';

export const accountIcons: Record<AccountType, IconName> = {
  diver: 'person',
  photographer: 'camera',
  shop: 'shop',
};

type NameProps = {
  icon: IconName;
  name: string;
  detail?: string;
  onPress?: () => void;
};

/** Guests read posts and nothing else, so for them a name leads nowhere. */
const Name = ({icon, name, detail, onPress}: NameProps): ReactElement => {
  const signedIn = useSignedIn();
  const linked = signedIn && onPress;
  const Frame = linked ? Touchable : View;
  return (
    <Frame {...(linked && {onPress})} style={[layout.row, layout.share]}>
      <Icon name={icon} />
      <View style={layout.shrink}>
        <AppText kind="strong" colour={linked ? 'accent' : 'text'}>
          {name}
        </AppText>
        {detail ? <AppText kind="small">{detail}</AppText> : null}
      </View>
    </Frame>
  );
};

type AuthorProps = {author: Author | null; at?: string};

export const AuthorLink = ({author, at}: AuthorProps): ReactElement => {
  const format = useFormat();
  const {t} = format;
  const navigation = useAppNavigation();
  const detail = at && format.dateTime(at);
  return author ? (
    <Name
      icon={accountIcons[author.accountType]}
      name={author.displayName}
      detail={detail}
      onPress={() => navigation.push('Person', {userId: author.id})}
    />
  ) : (
    <Name icon="computer" name={t('community.post.maker')} detail={detail} />
  );
};

type SpotProps = {spot: {id: string; name: string}};

export const SpotLink = ({spot}: SpotProps): ReactElement => {
  const navigation = useAppNavigation();
  return (
    <View style={layout.row}>
      <Name
        icon="pin"
        name={spot.name}
        onPress={() => navigation.push('Spot', {spotId: spot.id})}
      />
    </View>
  );
};
