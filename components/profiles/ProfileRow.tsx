import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {checkProfile, redsWorstFirst} from '../../diving';
import type {Profile} from '../../models';
import {selectUnseenResults, useAppSelector} from '../../store';
import {gutter, layout, themed} from '../../stylesheets';
import {deviceName, profileName, settingName, useFormat} from '../format';
import {findingWords} from '../gases';
import {AppText, Button, Note, Touchable} from '../generic';
import {outcomeTitle} from '../push/OutcomeReport';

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
    const {id, autoName, gases, plannedDepthM, lastPushedAt} = profile;
    const name = profileName(t, format, profile);
    const summary = (
      gases.length > 0
        ? gases.map(format.mix)
        : Object.keys(profile.values).map(key => settingName(t, key))
    ).join(', ');
    const [worst] = redsWorstFirst(checkProfile(profile));
    const failed = useAppSelector(selectUnseenResults).filter(
      ({origin, outcome}) =>
        origin.kind === 'profile' &&
        origin.id === id &&
        outcome.kind !== 'verified',
    );
    return (
      <View style={styles.row}>
        <Touchable onPress={() => onOpen(profile)} style={styles.lines}>
          <AppText kind="strong">{name}</AppText>
          <AppText colour="accent">
            {autoName || gases.length === 0
              ? summary
              : t('profiles.summary', {
                  gases: summary,
                  depth: format.depth(plannedDepthM),
                })}
          </AppText>
          {worst && (
            <Note tone="danger" text={findingWords(t, format, worst).fact} />
          )}
          {failed.map(({device, outcome}) => (
            <Note
              key={device.id}
              tone="danger"
              text={t('common.labelled', {
                label: deviceName(t, device),
                text: outcomeTitle(t, outcome),
              })}
            />
          ))}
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
