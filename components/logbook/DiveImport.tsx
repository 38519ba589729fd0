import type {TFunction} from 'i18next';
import {useEffect, type ReactElement} from 'react';
import {
  importDismissed,
  importDives,
  importRefusedDives,
  importSteps,
  selectDiveImport,
  useAppDispatch,
  useAppSelector,
  type DiveImport as ImportState,
} from '../../store';
import {useFormat} from '../format';
import {RefusedBanner} from './RefusedDives';
import {
  AppText,
  Banner,
  Button,
  Page,
  Steps,
  SystemSettingsButton,
} from '../generic';
import type {ScreenProps} from '../navigation/routes';

const countText = (t: TFunction, state: ImportState): string => {
  const {step, received, expected, checked} = state;
  if (step === 'verify') {
    return t('diveImport.checked', {checked});
  }
  return expected === null
    ? t('diveImport.received', {received})
    : t('diveImport.receivedOf', {received, expected});
};

const Report = ({state}: {state: ImportState}): ReactElement => {
  const {t} = useFormat();
  const {step, outcome, added} = state;
  const names = importSteps.map(name => t(`diveImport.steps.${name}`));
  const current = importSteps.indexOf(step);
  if (outcome === null) {
    return (
      <>
        <Steps names={names} current={current} />
        {step !== 'connect' && (
          <AppText colour="onBrand">{countText(t, state)}</AppText>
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
      {state.running && (
        <Banner tone="caution" text={t('diveImport.running')} />
      )}
      <RefusedBanner dives={state.refused} />
    </>
  );
};

/** Syncs while it is open. Leaving stops the sync and keeps what has arrived. */
export const DiveImport = ({
  route,
  navigation,
}: ScreenProps<'DiveImport'>): ReactElement => {
  const {t} = useFormat();
  const dispatch = useAppDispatch();
  const {deviceId, readRefused} = route.params;
  const start = readRefused ? importRefusedDives : importDives;
  const state = useAppSelector(all => selectDiveImport(all, deviceId));
  const outcome = state?.outcome;

  useEffect(() => {
    dispatch(start(deviceId));
    return () => {
      dispatch(importDismissed(deviceId));
    };
  }, [deviceId, dispatch, start]);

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
              onPress={() => dispatch(start(deviceId))}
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
