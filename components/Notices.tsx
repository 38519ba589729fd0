import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {noticeDismissed, useAppDispatch, useAppSelector} from '../store';
import {themed} from '../stylesheets';
import {Button, FailureBanner} from './generic';

/** Failures of background work, below whichever screen is open. */
export const Notices = (): ReactElement | null => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const {bottom} = useSafeAreaInsets();
  const [notice] = useAppSelector(state => state.notices);
  return notice ? (
    <View style={[styles.notice, {paddingBottom: bottom}]}>
      <FailureBanner failure={notice}>
        <Button
          kind="danger"
          label={t('common.close')}
          onPress={() => dispatch(noticeDismissed(notice))}
        />
      </FailureBanner>
    </View>
  ) : null;
};

const useStyles = themed(palette => ({
  notice: {backgroundColor: palette.dangerBanner},
}));
