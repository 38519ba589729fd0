import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ListedDive, SharedDive, SharedDiveFilter} from '../../models';
import {useSharedDivesInfiniteQuery} from '../../store';
import {layout} from '../../stylesheets';
import {EmptyState, Page, Words} from '../generic';
import {DiveRow} from '../logbook/DiveRow';
import {useAppNavigation, type ScreenProps} from '../navigation/routes';
import {PhotoStrip} from '../photos';
import {AuthorLink} from './Links';
import {PagedList, Preview, previewSize} from './Paging';

const Tags = ({dive}: {dive: SharedDive}): ReactElement => {
  const {t} = useTranslation();
  const all = (tag: 'species' | 'rig') => [
    ...new Set(dive.photoKeys.flatMap(key => dive.photoTags[key]?.[tag] || [])),
  ];
  return (
    <View>
      {all('species').map(species => (
        <Words key={species}>{t('people.species', {species})}</Words>
      ))}
      {all('rig').map(rig => (
        <Words key={rig} kind="small">
          {t('people.rig', {rig})}
        </Words>
      ))}
    </View>
  );
};

type RowProps = {dive: SharedDive; withTags?: boolean};

export const SharedDiveRow = ({dive, withTags}: RowProps): ReactElement => (
  <View style={layout.tight}>
    <DiveRow dive={dive} />
    {dive.photoKeys.length > 0 && (
      <PhotoStrip key={dive.id} keys={dive.photoKeys} />
    )}
    {withTags && <Tags dive={dive} />}
  </View>
);

const rowFor =
  ({of}: SharedDiveFilter) =>
  (dive: ListedDive): ReactElement => (
    <View>
      {(of === 'spot' || of === 'shop') && (
        <View style={layout.row}>
          <AuthorLink author={dive.diver} />
        </View>
      )}
      <SharedDiveRow dive={dive} withTags />
    </View>
  );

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
      render={rowFor(filter)}
      onSeeAll={() =>
        navigation.push('SharedDives', {title: texts.title, filter})
      }
    />
  );
};

export const SharedDivesView = ({
  route: {params},
}: ScreenProps<'SharedDives'>): ReactElement => {
  const {t} = useTranslation();
  return (
    <Page list>
      <PagedList
        query={useSharedDivesInfiniteQuery(params.filter)}
        render={rowFor(params.filter)}
        empty={<EmptyState icon="logbook" text={t('people.noDives')} />}
      />
    </Page>
  );
};
