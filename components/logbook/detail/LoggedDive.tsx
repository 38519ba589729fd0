import moment from 'moment';
import {useLayoutEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Dive} from '../../../models';
import {
  removeDive,
  selectDiveNumbers,
  selectOwnDive,
  selectPrivacyPending,
  selectRecordsComplete,
  selectUser,
  useAppSelector,
  useCommand,
  usePlacesQuery,
} from '../../../store';
import {layout} from '../../../stylesheets';
import {minutesText, useFormat} from '../../format';
import {
  AppText,
  Banner,
  Button,
  DeleteButton,
  EmptyState,
  Icon,
  IconButton,
  LabelledRow,
  Loading,
  Page,
  Panel,
  Pill,
  Section,
} from '../../generic';
import {useDegrees} from '../../map/useDegrees';
import type {ScreenProps} from '../../navigation/routes';
import {PhotoStrip} from '../../photos';
import {Measurements} from './Measurements';

type PartProps = {dive: Dive};

const Heading = ({dive}: PartProps): ReactElement => {
  const format = useFormat();
  const {t, language} = format;
  return (
    <View style={layout.columns}>
      <View style={[layout.wideColumn, layout.shrink, layout.tight]}>
        <AppText kind="heading">
          {dive.siteName ||
            `${format.depth(dive.maxDepthM)} · ${minutesText(format, dive.durationSec)}`}
        </AppText>
        {dive.source === 'simulated' ? (
          <Pill tone="caution" text={t('logbook.practice')} />
        ) : (
          <AppText kind="small">{t(`logbook.sources.${dive.source}`)}</AppText>
        )}
      </View>
      <Panel accessible style={styles.date}>
        <AppText kind="strong">{format.date(dive.startAt)}</AppText>
        <AppText>
          {moment.utc(dive.startAt).locale(language).format('LT')}
        </AppText>
      </Panel>
    </View>
  );
};

const Gases = ({dive}: PartProps): ReactElement => {
  const format = useFormat();
  const {t} = format;
  return (
    <Section title={t('logbook.fields.gases')}>
      <View style={layout.columns}>
        {dive.gases.map((gas, index) => (
          <View key={index} accessible style={[layout.row, styles.gas]}>
            <Icon name="cylinder" size={40} />
            <View style={layout.fill}>
              <AppText kind="strong">{format.mix(gas)}</AppText>
              <AppText kind="small">{t(`gas.roles.${gas.role}`)}</AppText>
            </View>
          </View>
        ))}
      </View>
    </Section>
  );
};

/** Its name needs a connection. */
const TaggedShop = ({shopId}: {shopId: string}): ReactElement => {
  const {t} = useFormat();
  const shop = usePlacesQuery('shop').data?.find(({id}) => id === shopId);
  return (
    <LabelledRow
      label={t('logbook.fields.shop')}
      value={shop?.name ?? t('logbook.detail.shopTagged')}
    />
  );
};

const Details = ({dive}: PartProps): ReactElement => {
  const {t} = useFormat();
  const positionText = useDegrees().position;
  const captionOf = (key: string): string | undefined =>
    Object.values(dive.photoTags[key] ?? {})
      .filter(Boolean)
      .join(' · ') || undefined;
  return (
    <>
      {dive.notes !== '' && (
        <Section title={t('logbook.fields.notes')}>
          <AppText selectable>{dive.notes}</AppText>
        </Section>
      )}
      {dive.photoKeys.length > 0 && (
        <Section title={t('logbook.fields.photos')}>
          <PhotoStrip keys={dive.photoKeys} captionOf={captionOf} />
        </Section>
      )}
      <View>
        {dive.buddies.length > 0 && (
          <LabelledRow
            label={t('logbook.fields.buddies')}
            value={dive.buddies.join(', ')}
          />
        )}
        {dive.shopId && <TaggedShop shopId={dive.shopId} />}
        {dive.sitePosition && (
          <LabelledRow
            label={t('logbook.fields.position')}
            value={positionText(dive.sitePosition)}
          />
        )}
        <LabelledRow
          label={t('logbook.fields.privacy')}
          value={t(`logbook.privacy.${dive.privacy}`)}
        />
      </View>
    </>
  );
};

export const LoggedDive = ({
  route,
  navigation,
}: ScreenProps<'LoggedDive'>): ReactElement => {
  const {t} = useFormat();
  const {diveId} = route.params;
  const dive = useAppSelector(state => selectOwnDive(state, diveId));
  const number = useAppSelector(state => selectDiveNumbers(state)?.get(diveId));
  const complete = useAppSelector(selectRecordsComplete);
  const signedIn = useAppSelector(state => selectUser(state) !== null);
  const privacyPending = useAppSelector(state =>
    selectPrivacyPending(state, diveId),
  );
  const removal = useCommand(removeDive);
  const exists = dive !== undefined;

  useLayoutEffect(() => {
    navigation.setOptions({
      title: number
        ? t('logbook.detail.numbered', {number})
        : t('logbook.detail.title'),
      headerRight: () =>
        exists && (
          <IconButton
            icon="edit"
            colour="onBrand"
            label={t('common.edit')}
            onPress={() => navigation.navigate('DiveEditor', {diveId})}
          />
        ),
    });
  }, [diveId, exists, navigation, number, t]);

  if (!dive) {
    return (
      <Page>
        {complete && !removal.busy ? (
          <EmptyState icon="logbook" text={t('logbook.detail.gone')} />
        ) : (
          <Loading />
        )}
      </Page>
    );
  }
  return (
    <Page
      footer={
        signedIn && (
          <Button
            kind="main"
            icon="send"
            label={t('logbook.detail.share')}
            onPress={() => navigation.navigate('Composer', {diveId})}
          />
        )
      }>
      <Heading dive={dive} />
      {privacyPending && (
        <Banner tone="caution" text={t('logbook.detail.privacyPending')} />
      )}
      <Measurements key={diveId} dive={dive} />
      {dive.gases.length > 0 && <Gases dive={dive} />}
      <Details dive={dive} />
      <DeleteButton
        label={t('logbook.detail.delete')}
        title={t('logbook.detail.deleteTitle')}
        text={t('logbook.detail.deleteText')}
        id={diveId}
        removal={removal}
        onDeleted={navigation.goBack}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  date: {gap: 0, alignItems: 'center', paddingVertical: 8},
  gas: {flexGrow: 1, flexBasis: 140},
});
