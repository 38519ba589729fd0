import type {ReactElement} from 'react';
import {useSpotQuery} from '../../store';
import {PostsPreview} from '../community/PostLists';
import {DivesPreview} from '../community/SharedDives';
import {useFormat} from '../format';
import {AppText, Button, LabelledRow} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {PositionRow} from '../places/PositionRow';
import {RemotePage} from '../remote';

export const SpotView = ({
  navigation,
  route,
}: ScreenProps<'Spot'>): ReactElement => {
  const format = useFormat();
  const {t} = format;
  const {spotId} = route.params;
  return (
    <RemotePage
      query={useSpotQuery(spotId)}
      footer={
        <Button
          kind="main"
          icon="edit"
          label={t('spots.write')}
          onPress={() => navigation.push('Composer', {spotId})}
        />
      }>
      {spot => (
        <>
          <AppText kind="heading">{spot.name}</AppText>
          {spot.description ? <AppText>{spot.description}</AppText> : null}
          <LabelledRow
            label={t('spots.depthRange')}
            value={t('spots.range', {
              from: format.depth(spot.depthMinM),
              to: format.depth(spot.depthMaxM),
            })}
          />
          <PositionRow kind="spot" place={spot} />
          {spot.own && (
            <Button
              icon="edit"
              label={t('spots.edit')}
              onPress={() => navigation.push('SpotEditor', {spot})}
            />
          )}
          <PostsPreview
            title={t('spots.updates')}
            empty={t('spots.noUpdates')}
            filter={{spotId, kind: 'spot'}}
          />
          <DivesPreview
            title={t('spots.dives')}
            empty={t('spots.noDives')}
            filter={{of: 'spot', id: spotId}}
          />
          <PostsPreview
            title={t('spots.tips')}
            empty={t('spots.noTips')}
            filter={{spotId, kind: 'tip'}}
          />
          <PostsPreview
            title={t('spots.stories')}
            filter={{spotId, kind: 'story'}}
          />
        </>
      )}
    </RemotePage>
  );
};
