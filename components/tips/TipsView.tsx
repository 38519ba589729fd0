import {useMemo, useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import {isShippedTip, rankTips, recentPattern} from '../../diving/community';
import type {Tip} from '../../models';
import {
  selectDivesNewestFirst,
  selectUser,
  useAppSelector,
  useRateTipMutation,
  useTipsQuery,
} from '../../store';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {AppText, Button, EmptyState, Panel, Pill} from '../generic';
import {ActionFailure, RemotePage} from '../remote';

type CardProps = {tip: Tip; dismissed: boolean};

/** A dismissed tip keeps its height, so that the next one never moves under the finger. */
const TipCard = ({tip, dismissed}: CardProps): ReactElement => {
  const {t} = useFormat();
  const [rate, {error, isLoading}] = useRateTipMutation();
  const {id, level, tags, text, helpful} = tip;
  const height = useRef(0);
  if (dismissed) {
    return (
      <Panel style={[layout.centred, {minHeight: height.current}]}>
        <AppText colour="muted">{t('tips.dismissed')}</AppText>
      </Panel>
    );
  }
  return (
    <Panel
      role="article"
      onLayout={({nativeEvent}) =>
        (height.current = nativeEvent.layout.height)
      }>
      <View style={layout.wrap}>
        <Pill text={t(`people.level.${level}`)} />
        {tags.map(tag => (
          <Pill key={tag} text={t(`tips.tag.${tag}`)} />
        ))}
      </View>
      <AppText>{isShippedTip(id) ? t(`tips.text.${id}`) : text}</AppText>
      <View style={layout.wrap}>
        <Button
          icon={helpful ? 'success' : 'pending'}
          label={t(helpful ? 'tips.markedHelpful' : 'tips.helpful')}
          style={layout.share}
          disabled={isLoading}
          onPress={() => rate({id, helpful: !helpful})}
        />
        <Button
          kind="quiet"
          label={t('tips.dismiss')}
          style={layout.share}
          disabled={isLoading}
          onPress={() => rate({id, dismissed: true})}
        />
      </View>
      <ActionFailure error={error} />
    </Panel>
  );
};

const TipList = ({tips}: {tips: Tip[]}): ReactElement => {
  const {t} = useFormat();
  const level = useAppSelector(selectUser)?.experienceLevel ?? 'beginner';
  const dives = useAppSelector(selectDivesNewestFirst);
  const pattern = useMemo(() => recentPattern(dives), [dives]);
  // The server leaves out dismissed tips, whose places stay until the screen is left.
  const shown = useRef(new Map<string, Tip>()).current;
  // A newer server may ship tips whose text this app lacks.
  const readable = tips.filter(tip => tip.text || isShippedTip(tip.id));
  readable.forEach(tip => shown.set(tip.id, tip));
  const ranked = rankTips([...shown.values()], level, pattern);
  return (
    <>
      <AppText colour="muted">{t('tips.intro')}</AppText>
      {ranked.map(tip => (
        <TipCard key={tip.id} tip={tip} dismissed={!tips.includes(tip)} />
      ))}
      {ranked.length === 0 && <EmptyState icon="tip" text={t('tips.none')} />}
    </>
  );
};

export const TipsView = (): ReactElement => (
  <RemotePage query={useTipsQuery()}>
    {tips => <TipList tips={tips} />}
  </RemotePage>
);
