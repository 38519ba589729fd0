import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {checkProfile} from '../../diving';
import type {Profile} from '../../models';
import {gutter, layout, themed} from '../../stylesheets';
import {useFormat} from '../format';
import {AppText, Button, Note, Touchable} from '../generic';

type Props = {
  profile: Profile;
  pushing: boolean;
  onOpen: (profile: Profile) => void;
  onPush: (profile: Profile) => void;
};

export const ProfileRow = memo(
  ({profile, pushing, onOpen, onPush}: Props): ReactElement => {
    const {t} = useTranslation();
    const format = useFormat();
    const styles = useStyles();
    const {name, gases, plannedDepthM, lastPushedAt} = profile;
    const redWarnings = checkProfile(profile).filter(
      finding => finding.level !== 'caution',
    ).length;
    const depth = format.depth(plannedDepthM);
    return (
      <View style={styles.row}>
        <Touchable onPress={() => onOpen(profile)} style={styles.lines}>
          <AppText kind="strong">{name}</AppText>
          <AppText colour="accent">
            {gases.length > 0
              ? t('profiles.summary', {
                  gases: gases.map(format.mix).join(', '),
                  depth,
                })
              : t('profiles.settingsOnly', {depth})}
          </AppText>
          {redWarnings > 0 && (
            <Note
              tone="danger"
              text={t('profiles.redWarnings', {count: redWarnings})}
            />
          )}
          <AppText kind="small">
            {lastPushedAt
              ? t('profiles.lastPushed', {when: format.dateTime(lastPushedAt)})
              : t('profiles.neverPushed')}
          </AppText>
        </Touchable>
        <Button
          kind="main"
          label={t('push.action')}
          spoken={t('push.actionFor', {name})}
          disabled={pushing}
          onPress={() => onPush(profile)}
        />
      </View>
    );
  },
);

const useStyles = themed(palette => ({
  row: {
    ...layout.wrap,
    marginHorizontal: gutter,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.hairline,
  },
  lines: {...layout.wideColumn, gap: 2},
}));
