import type {ReactElement} from 'react';
import {View} from 'react-native';
import {achievementCodes, type AchievementCode} from '../../diving';
import {
  selectProgress,
  selectRecordsComplete,
  selectUser,
  useAppSelector,
} from '../../store';
import {layout, usePalette} from '../../stylesheets';
import {achievementText, totalTimeText, useFormat} from '../format';
import {
  AppText,
  Figures,
  Icon,
  IconButton,
  Loading,
  Page,
  Panel,
  Section,
} from '../generic';
import {useAppNavigation} from '../navigation/routes';
import {MonthChart} from './MonthChart';

type AwardProps = {code: AchievementCode; unlockedAt: string | undefined};

const Award = ({code, unlockedAt}: AwardProps): ReactElement => {
  const format = useFormat();
  const {t} = format;
  const palette = usePalette();
  const navigation = useAppNavigation();
  const signedIn = useAppSelector(state => selectUser(state) !== null);
  const name = achievementText(t, format, code);
  return (
    <Panel style={layout.row}>
      <Icon
        name={unlockedAt ? 'award' : 'pending'}
        size={32}
        color={unlockedAt ? palette.success : palette.muted}
      />
      <View accessible style={layout.fill}>
        <AppText kind="strong" colour={unlockedAt ? 'text' : 'muted'}>
          {name}
        </AppText>
        <AppText kind="small" colour={unlockedAt ? 'success' : 'muted'}>
          {unlockedAt
            ? t('progress.unlocked', {date: format.date(unlockedAt)})
            : t('progress.locked')}
        </AppText>
      </View>
      {unlockedAt && signedIn ? (
        <IconButton
          icon="send"
          label={t('progress.share', {achievement: name})}
          onPress={() => navigation.navigate('Composer', {achievement: code})}
        />
      ) : null}
    </Panel>
  );
};

export const Progress = (): ReactElement => {
  const format = useFormat();
  const {t} = format;
  const progress = useAppSelector(state =>
    selectRecordsComplete(state) ? selectProgress(state) : null,
  );
  if (!progress) {
    return (
      <Page>
        <Loading />
      </Page>
    );
  }
  const {totals, perMonth, achievements, hasPractice} = progress;
  const figures = [
    {label: t('progress.dives'), value: format.number(totals.dives)},
    {
      label: t('progress.bottomTime'),
      value: totalTimeText(t, format, totals.bottomSec),
    },
    {
      label: t('progress.deepest'),
      value: totals.dives > 0 ? format.depth(totals.deepestM) : null,
    },
  ];
  return (
    <Page>
      <Figures figures={figures} />
      {hasPractice && (
        <AppText kind="small">{t('progress.practiceLeftOut')}</AppText>
      )}
      <Section title={t('progress.perMonth')}>
        <MonthChart perMonth={perMonth} />
      </Section>
      <Section title={t('progress.achievements')}>
        {achievementCodes.map(code => (
          <Award
            key={code}
            code={code}
            unlockedAt={
              achievements.find(each => each.code === code)?.unlockedAt
            }
          />
        ))}
      </Section>
    </Page>
  );
};
