import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  importDismissed,
  importDives,
  importSteps,
  selectDiveImport,
  useAppDispatch,
  useAppSelector,
  type DiveImport as ImportState,
} from '../../store';
import {useFormat} from '../format';
import {
  AppText,
  Banner,
  Button,
  Page,
  Steps,
  SystemSettingsButton,
} from '../generic';
import type {ScreenProps} from '../navigation/routes';

const mostListed = 20;

const Rejected = ({
  rejected,
}: Pick<ImportState, 'rejected'>): ReactElement | null => {
  const {t} = useTranslation();
  const format = useFormat();
  const dives = Object.entries(rejected);
  return dives.length > 0 ? (
    <Banner
      tone="caution"
      title={t('diveImport.rejected', {count: dives.length})}
      text={t('diveImport.rejectedText')}>
      {dives.slice(0, mostListed).map(([key, {index, startAt, fault}]) => (
        <AppText key={key}>
          {t('diveImport.rejectedLine', {
            dive: startAt
              ? format.dateTime(startAt)
              : index === null
                ? t('diveImport.unnamed')
                : t('diveImport.byIndex', {index}),
            reason: t(`diveImport.faults.${fault}`),
          })}
        </AppText>
      ))}
      {dives.length > mostListed && (
        <AppText>
          {t('diveImport.rejectedMore', {number: dives.length - mostListed})}
        </AppText>
      )}
    </Banner>
  ) : null;
};

const Report = ({state}: {state: ImportState}): ReactElement => {
  const {t} = useTranslation();
  const {step, outcome, received, expected, added} = state;
  const names = importSteps.map(name => t(`diveImport.steps.${name}`));
  const current = importSteps.indexOf(step);
  if (outcome === null) {
    return (
      <>
        <Steps names={names} current={current} />
        {step !== 'connect' && (
          <AppText colour="onBrand">
            {expected !== null && expected >= received && expected > 0
              ? t('diveImport.receivedOf', {received, expected})
              : t('diveImport.received', {received})}
          </AppText>
        )}
      </>
    );
  }
  return (
    <>
      {outcome === 'done' ? (
        <Banner
          tone="success"
          title={t('diveImport.finished')}
          text={
            added > 0
              ? t('diveImport.added', {count: added})
              : t('diveImport.nothingNew')
          }
        />
      ) : (
        <Banner
          tone="danger"
          title={t('common.stoppedAt', {
            step: current + 1,
            steps: names.length,
            name: names[current] ?? '',
          })}
          text={t(`failure.${outcome}`)}>
          {added > 0 && (
            <AppText>{t('diveImport.kept', {count: added})}</AppText>
          )}
          {outcome === 'permissionDenied' && <SystemSettingsButton />}
        </Banner>
      )}
      <Rejected rejected={state.rejected} />
    </>
  );
};

/** Syncs while it is open. Leaving stops the sync and keeps what has arrived. */
export const DiveImport = ({
  route,
  navigation,
}: ScreenProps<'DiveImport'>): ReactElement => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {deviceId} = route.params;
  const state = useAppSelector(all => selectDiveImport(all, deviceId));
  const outcome = state?.outcome;

  useEffect(() => {
    dispatch(importDives(deviceId));
    return () => {
      dispatch(importDismissed(deviceId));
    };
  }, [deviceId, dispatch]);

  const openLogbook = (): void =>
    navigation.popTo('Home', {
      screen: 'LogbookTab',
      params: {screen: 'Logbook', pop: true},
    });
  return (
    <Page
      brand
      footer={
        <>
          {outcome === 'done' && (
            <Button
              kind="onBrand"
              label={t('diveImport.openLogbook')}
              onPress={openLogbook}
            />
          )}
          {outcome && outcome !== 'done' && (
            <Button
              kind="onBrand"
              label={t('common.retry')}
              onPress={() => dispatch(importDives(deviceId))}
            />
          )}
          <Button
            kind="onBrandPlain"
            label={outcome ? t('common.close') : t('diveImport.stop')}
            onPress={navigation.goBack}
          />
        </>
      }>
      <AppText kind="heading" colour="onBrand">
        {t('diveImport.title')}
      </AppText>
      {state && <Report state={state} />}
    </Page>
  );
};
