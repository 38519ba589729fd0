import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {guestId} from '../models';
import {noticeDismissed, useAppDispatch, useAppSelector} from '../store';
import {usePalette} from '../stylesheets';
import {useFormat} from './format';
import {Banner, Button, FailureBanner} from './generic';

/** Stands below whichever screen is open: a failure of background work, or a link that waits for a sign-in. */
export const Notices = ({hasLink}: {hasLink: boolean}): ReactElement | null => {
  const {t} = useFormat();
  const {dangerBanner, panel} = usePalette();
  const dispatch = useAppDispatch();
  const paddingBottom = useSafeAreaInsets().bottom;
  const [notice] = useAppSelector(state => state.notices);
  const isGuest = useAppSelector(({account}) => account.ownerId === guestId);
  const backgroundColor = notice ? dangerBanner : panel;
  return notice || (hasLink && isGuest) ? (
    <View style={{backgroundColor, paddingBottom}}>
      {notice ? (
        <FailureBanner failure={notice}>
          <Button
            kind="danger"
            label={t('common.close')}
            onPress={() => dispatch(noticeDismissed(notice))}
          />
        </FailureBanner>
      ) : (
        <Banner tone="info" text={t('welcome.linkWaits')} />
      )}
    </View>
  ) : null;
};
