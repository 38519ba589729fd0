import {useState, type ReactElement} from 'react';
import {Linking, View} from 'react-native';
import {publisherLinks} from '../../assets/publisherLinks';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {Banner, LinkRow, Note} from '../generic';

const links = (['terms', 'privacy', 'contact'] as const)
  .map(name => ({name, url: publisherLinks[name].trim()}))
  .filter(({url}) => url !== '');

/** Terms, privacy policy and contact. `agreeing` is for Onboarding. */
export const PublisherLinks = ({
  agreeing,
}: {
  agreeing?: boolean;
}): ReactElement | null => {
  const {t} = useFormat();
  // A phone with no mail app can't open a mailto: address.
  const [unopened, setUnopened] = useState<string | null>(null);
  const open = (url: string): void => {
    setUnopened(null);
    Linking.openURL(url).catch(() => setUnopened(url));
  };
  return links.length > 0 ? (
    <View style={layout.tight}>
      {agreeing && links.some(({name}) => name === 'terms') && (
        <Note tone="info" text={t('account.links.agree')} />
      )}
      <View>
        {links.map(({name, url}) => (
          <LinkRow
            key={name}
            title={t(`account.links.${name}`)}
            onPress={() => open(url)}
          />
        ))}
      </View>
      {unopened && (
        <Banner
          tone="caution"
          text={t('account.links.unopened', {url: unopened})}
        />
      )}
    </View>
  ) : null;
};
