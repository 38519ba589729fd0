import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {
  SharedDive,
  SharedDiveFilter,
  SharedDiveWithDiver,
} from '../../models';
import {useSharedDivesInfiniteQuery} from '../../store';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {AppText, EmptyState} from '../generic';
import {DiveRow} from '../logbook/DiveRow';
import {useAppNavigation, type ScreenProps} from '../navigation/routes';
import {PhotoStrip} from '../photos';
import {PagedList, Preview, previewSize} from '../remote';
import {AuthorLink} from './Links';

/** The species and the camera rigs of these photos, each once. */
const tagLines = (t: TFunction, dive: SharedDive, keys: string[]): string[] => {
  const all = (tag: 'species' | 'rig') => [
    ...new Set(keys.flatMap(key => dive.photoTags[key]?.[tag] || [])),
  ];
  return [
    ...all('species').map(species => t('people.species', {species})),
    ...all('rig').map(rig => t('people.rig', {rig})),
  ];
};

const DivePhotos = ({dive}: {dive: SharedDive}): ReactElement => {
  const {t} = useFormat();
  return (
    <PhotoStrip
      key={dive.id}
      keys={dive.photoKeys}
      captionOf={key => tagLines(t, dive, [key]).join('\n')}
    />
  );
};

export const SharedDiveRow = ({dive}: {dive: SharedDive}): ReactElement => (
  <View style={layout.tight}>
    <DiveRow dive={dive} />
    <DivePhotos dive={dive} />
  </View>
);

const GalleryRow = ({dive}: {dive: SharedDive}): ReactElement => {
  const format = useFormat();
  const {t} = format;
  return (
    <View style={styles.album}>
      {dive.siteName ? <AppText kind="strong">{dive.siteName}</AppText> : null}
      <AppText kind="small">{format.date(dive.startAt)}</AppText>
      <DivePhotos dive={dive} />
      {tagLines(t, dive, dive.photoKeys).map(line => (
        <AppText key={line} kind="small">
          {line}
        </AppText>
      ))}
    </View>
  );
};

const withDiver = (dive: SharedDiveWithDiver): ReactElement => (
  <View>
    <View style={layout.row}>
      <AuthorLink author={dive.diver} />
    </View>
    <SharedDiveRow dive={dive} />
  </View>
);

const rows: Record<
  SharedDiveFilter['of'],
  (dive: SharedDiveWithDiver) => ReactElement
> = {
  diver: dive => <SharedDiveRow dive={dive} />,
  gallery: dive => <GalleryRow dive={dive} />,
  spot: withDiver,
  shop: withDiver,
};

type PreviewProps = {title: string; empty: string; filter: SharedDiveFilter};

export const DivesPreview = ({
  filter,
  ...texts
}: PreviewProps): ReactElement => {
  const navigation = useAppNavigation();
  return (
    <Preview
      {...texts}
      query={useSharedDivesInfiniteQuery({...filter, limit: previewSize})}
      render={rows[filter.of]}
      onSeeAll={() =>
        navigation.push('SharedDives', {title: texts.title, filter})
      }
    />
  );
};

export const SharedDivesView = ({
  route: {params},
}: ScreenProps<'SharedDives'>): ReactElement => {
  const {t} = useFormat();
  return (
    <PagedList
      query={useSharedDivesInfiniteQuery(params.filter)}
      render={rows[params.filter.of]}
      empty={<EmptyState icon="logbook" text={t('people.noDives')} />}
    />
  );
};

const styles = StyleSheet.create({album: {gap: 4, paddingBottom: 12}});
