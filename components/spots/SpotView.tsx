import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSpotQuery} from '../../store';
import {useFormat} from '../common/useFormat';
import {PostsPreview} from '../community/PostLists';
import {Remote} from '../community/Remote';
import {DivesPreview} from '../community/SharedDives';
import {Button, LabelledRow, Page, Words} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {PositionRow} from './PositionRow';

export const SpotView = ({
  navigation,
  route,
}: ScreenProps<'Spot'>): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const {spotId} = route.params;
  const query = useSpotQuery(spotId);
  return (
    <Page
      footer={
        query.isSuccess && (
          <Button
            kind="main"
            icon="edit"
            label={t('spots.write')}
            onPress={() => navigation.push('Composer', {spotId})}
          />
        )
      }>
      <Remote query={query}>
        {spot => (
          <>
            <Words kind="heading">{spot.name}</Words>
            {spot.description ? <Words>{spot.description}</Words> : null}
            <LabelledRow
              label={t('spots.depthRange')}
              value={t('spots.range', {
                from: format.depth(spot.depthMinM),
                to: format.depth(spot.depthMaxM),
              })}
            />
            <PositionRow kind="spot" place={spot} />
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
          </>
        )}
      </Remote>
    </Page>
  );
};
