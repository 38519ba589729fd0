import type {TFunction} from 'i18next';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {checkProfile, isEmptyProfile, redsWorstFirst} from '../../diving';
import type {Profile} from '../../models';
import {selectUnseenResults, useAppSelector} from '../../store';
import {gutter, layout, themed} from '../../stylesheets';
import {
  deviceName,
  distinctions,
  limitsLine,
  profileName,
  settingName,
  useFormat,
  type Format,
} from '../format';
import {findingWords} from '../gases';
import {AppText, Button, Note, Touchable} from '../generic';
import {outcomeTitle} from '../push/OutcomeReport';

/** What every row says of its profile. */
export const rowWords = (
  t: TFunction,
  format: Format,
  profile: Profile,
): Record<'name' | 'summary' | 'limits', string> => {
  const {autoName, gases, values, plannedDepthM} = profile;
  const contents = (
    gases.length > 0
      ? gases.map(format.mix)
      : Object.keys(values).map(key => settingName(t, key))
  ).join(', ');
  return {
    name: profileName(t, format, profile),
    summary:
      autoName || gases.length === 0
        ? contents
        : t('profiles.summary', {
            gases: contents,
            depth: format.depth(plannedDepthM),
          }),
    limits: limitsLine(t, format, profile),
  };
};

type Props = {
  profile: Profile;
  /** The profiles whose rows have the same words. */
  alike: Profile[];
  pushing: boolean;
  onOpen: (profile: Profile) => void;
  onPush: (profile: Profile) => void;
};

export const ProfileRow = memo(
  ({profile, alike, pushing, onOpen, onPush}: Props): ReactElement => {
    const format = useFormat();
    const {t} = format;
    const styles = useStyles();
    const {id, lastPushedAt} = profile;
    const {name, summary, limits} = rowWords(t, format, profile);
    const details = [limits, ...distinctions(t, format, profile, alike)].filter(
      Boolean,
    );
    const empty = isEmptyProfile(profile);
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
            {empty ? t('profiles.nothingToPush') : summary}
          </AppText>
          {details.length > 0 && (
            <AppText kind="small" colour="text">
              {details.join('\n')}
            </AppText>
          )}
          {profile.conflictCopy && (
            <Note tone="caution" text={t('sync.conflictCopy')} />
          )}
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
          disabled={pushing || empty}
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
