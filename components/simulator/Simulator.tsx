import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {plannedWaypoints, simulateDive, type SimulatedDive} from '../../diving';
import type {PushableProfile} from '../../models';
import {
  loadPracticeProfile,
  savePracticeDive,
  selectOwnDive,
  selectUser,
  startPracticeComputers,
  useAppSelector,
  useCommand,
  useLoad,
  type PracticeComputer,
} from '../../store';
import {useFormat} from '../format';
import {useCodecs, useLeaveGuard} from '../forms';
import {
  Banner,
  Button,
  FailureBanner,
  LinkRow,
  Loading,
  Note,
  Page,
  useStableCallback,
} from '../generic';
import type {ScreenProps} from '../navigation';
import {useAppNavigation} from '../navigation/routes';
import {ComputerSetup} from './ComputerSetup';
import {Player} from './Player';
import {
  firstRoute,
  readRoute,
  showRoute,
  type WaypointText,
} from './waypointDraft';
import {Waypoints} from './Waypoints';

const trialTones = {
  profileApplied: 'success',
  profilePartial: 'caution',
  profileRefused: 'danger',
} as const;

type Trial = {
  name: string;
  outcome: keyof typeof trialTones;
  /** The profile's own dive. */
  planned?: WaypointText[];
};

type Saved = {id: string; dive: SimulatedDive; typed: WaypointText[]};

type ViewProps = {factory: PracticeComputer[]; profile?: PushableProfile};

const SimulatorView = ({factory, profile}: ViewProps): ReactElement => {
  const format = useFormat();
  const {t} = format;
  const codecs = useCodecs();
  const navigation = useAppNavigation();
  const guest = useAppSelector(state => selectUser(state) === null);
  const save = useCommand(savePracticeDive);
  const [computers, setComputers] = useState(factory);
  const [chosen, setChosen] = useState(factory[0] as PracticeComputer);
  const [typed, setTyped] = useState(() => firstRoute(format));
  const [suggested, setSuggested] = useState(typed);
  const [saved, setSaved] = useState<Saved | null>(null);
  const savedId = useAppSelector(state => selectOwnDive(state, saved?.id)?.id);
  const [trial, setTrial] = useState<Trial | null>(null);
  const [altitudeM, setAltitudeM] = useState(0);
  const {question} = useLeaveGuard(
    typed !== suggested && typed !== saved?.typed,
  );

  const route = useMemo(() => readRoute(t, codecs, typed), [t, codecs, typed]);
  // While a waypoint is half typed, the last valid dive stays on the screen.
  const [waypoints, setWaypoints] = useState(route.waypoints ?? []);
  if (route.waypoints && route.waypoints !== waypoints) {
    setWaypoints(route.waypoints);
  }
  const {values} = chosen.reading;
  const dive = useMemo(
    () => simulateDive(waypoints, values, altitudeM),
    [waypoints, values, altitudeM],
  );

  const choose = (computer: PracticeComputer): void => {
    setTrial(null);
    setChosen(computer);
    setComputers(all =>
      all.map(each => (each.address === computer.address ? computer : each)),
    );
  };

  const suggest = (planned: WaypointText[]): void => {
    setTyped(planned);
    setSuggested(planned);
  };

  const loading = useCommand(loadPracticeProfile);
  const tryProfile = useStableCallback(async (tried: PushableProfile) => {
    const result = await loading.run({profile: tried, computers});
    if (result.ok) {
      const {computer, partial} = result.value;
      const planned = showRoute(
        format,
        plannedWaypoints(
          tried.plannedDepthM,
          computer.reading.values,
          tried.altitudeM,
        ),
      );
      choose(computer);
      setAltitudeM(tried.altitudeM ?? 0);
      // Waypoints that the diver typed stay until they ask for the profile's.
      if (typed === suggested) {
        suggest(planned);
      }
      setTrial({
        planned,
        name: tried.name,
        outcome: partial ? 'profilePartial' : 'profileApplied',
      });
    } else if (result.failure !== 'cancelled') {
      setTrial({name: tried.name, outcome: 'profileRefused'});
    }
  });
  useEffect(() => {
    if (profile) {
      tryProfile(profile);
    }
  }, [profile, tryProfile]);

  const keep = async (): Promise<void> => {
    if (savedId && saved?.dive === dive) {
      return navigation.navigate('LoggedDive', {diveId: savedId});
    }
    const result = await save.run(dive);
    if (result.ok) {
      setSaved({id: result.value, dive, typed});
      navigation.navigate('LoggedDive', {diveId: result.value});
    }
  };

  if (loading.busy) {
    return (
      <Page>
        <Loading />
      </Page>
    );
  }
  return (
    <Page
      footer={
        <>
          <FailureBanner failure={save.failure} />
          {!route.waypoints && (
            <Note tone="danger" text={t('simulator.fixWaypoints')} />
          )}
          <Button
            label={t('simulator.save')}
            disabled={!route.waypoints}
            busy={save.busy}
            onPress={keep}
          />
        </>
      }>
      <Banner tone="caution" text={t('simulator.warning')} />
      {trial && (
        <Banner
          tone={trialTones[trial.outcome]}
          text={t(`simulator.${trial.outcome}`, {name: trial.name})}>
          {trial.planned && trial.planned !== suggested && (
            <Button
              label={t('simulator.usePlanned')}
              onPress={() => suggest(trial.planned!)}
            />
          )}
        </Banner>
      )}
      {altitudeM > 0 && (
        <Note
          tone="info"
          text={t('simulator.altitude', {altitude: format.depth(altitudeM)})}
        />
      )}
      <Player dive={dive} values={values} disabled={!route.waypoints} />
      <ComputerSetup
        computers={computers}
        chosen={chosen}
        plannedDepthM={Math.max(...waypoints.map(each => each.depthM))}
        onChange={choose}
        onTryProfile={tryProfile}
      />
      <Waypoints typed={typed} route={route} onChange={setTyped} />
      {guest && (
        <LinkRow
          icon="logbook"
          title={t('simulator.practiceDives')}
          onPress={() => navigation.navigate('Logbook')}
        />
      )}
      {question}
    </Page>
  );
};

export const Simulator = ({route}: ScreenProps<'Simulator'>): ReactElement => {
  const started = useLoad(startPracticeComputers, useFormat().units);
  return started?.ok ? (
    <SimulatorView factory={started.value} profile={route.params?.profile} />
  ) : (
    <Page>
      {started ? <FailureBanner failure={started.failure} /> : <Loading />}
    </Page>
  );
};
