import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {isRed, modeFor, needsDecoLimit, proposeGas} from '../../diving';
import {
  maxGases,
  mixFault,
  plannedDepthRangeM,
  type Finding,
} from '../../models';
import {layout} from '../../stylesheets';
import {limitsLine, useFormat} from '../format';
import {ParsedField} from '../forms';
import {
  GasList,
  groupFindings,
  readGas,
  settingOf,
  useGasCodecs,
  type GasDraft,
} from '../gases';
import {
  AppText,
  Button,
  Disclosure,
  LiveText,
  useStableCallback,
} from '../generic';
import {readSettingDrafts} from '../settings';
import {limitKeys, LimitsPanel, OtherSettingsPanel} from './ProfileSettings';
import {depthFieldId, type ProfileDraft} from './useProfileDraft';

/** The one part that is open: a gas by its key, the limits or the other settings. */
export type OpenPart = number | 'limits' | 'settings' | null;

type Props = {
  draft: ProfileDraft;
  findings: Finding[];
  /** The computer that the profile is being made for, if any. */
  deviceId?: string;
  open: OpenPart;
  onOpen: (part: OpenPart) => void;
};

const toneOf = (
  findings: Finding[],
  faulty: boolean,
): 'danger' | 'caution' | undefined => {
  if (faulty || findings.some(isRed)) {
    return 'danger';
  }
  return findings.length > 0 ? 'caution' : undefined;
};

/** The planned depth, the limits, one row for each gas, and the other settings. */
export const ProfileFields = ({
  draft,
  findings,
  deviceId,
  open,
  onOpen,
}: Props): ReactElement => {
  const format = useFormat();
  const {t} = format;
  const {depth: depthCodec} = useGasCodecs();
  const {known, settings, actions} = draft;
  const [removed, setRemoved] = useState<{gas: GasDraft; index: number} | null>(
    null,
  );

  const hasGases = known.gases.length > 0;
  const full = known.gases.length >= maxGases;
  const set = draft.gases.map(({base}, index) => ({
    ...base,
    ...known.gases[index],
  }));
  const grouped = groupFindings(findings);
  const isLimit = (key: string | undefined): boolean =>
    limitKeys.includes(key ?? '');
  const ofLimits = grouped.ofSettings.filter(finding =>
    isLimit(settingOf(finding)),
  );
  const ofOthers = grouped.ofSettings.filter(
    finding => !isLimit(settingOf(finding)),
  );
  const otherCount = Object.keys(settings).filter(key => !isLimit(key)).length;
  const {altitudeM} = known;
  const limits = useMemo(
    () =>
      limitsLine(t, format, {
        values: readSettingDrafts(settings).values,
        altitudeM,
      }),
    [altitudeM, format, settings, t],
  );

  const toggleLimits = useStableCallback(() =>
    onOpen(open === 'limits' ? null : 'limits'),
  );
  const toggleOthers = useStableCallback(() =>
    onOpen(open === 'settings' ? null : 'settings'),
  );
  const addGas = useStableCallback(() => {
    const plannedDepthM = known.plannedDepthM ?? plannedDepthRangeM.min;
    setRemoved(null);
    onOpen(
      draft.apply(
        proposeGas(
          {
            plannedDepthM,
            altitudeM,
            values: known.values,
            gases: set.filter(gas => !mixFault(gas)),
          },
          format.units,
        ),
      ),
    );
  });
  const removeGas = useStableCallback((key: number) => {
    const index = draft.gases.findIndex(each => each.key === key);
    const gas = draft.gases[index];
    setRemoved(gas ? {gas, index} : null);
    actions.removeGas(key);
  });

  return (
    <View style={styles.fields}>
      <View style={styles.top}>
        {hasGases && (
          <ParsedField
            id={depthFieldId}
            label={t('profiles.plannedDepth')}
            codec={depthCodec}
            value={draft.depth}
            onChange={actions.setDepth}
            style={styles.depth}
          />
        )}
        <Disclosure
          caption={t('profiles.limits')}
          label={limits || t('profiles.noLimits')}
          tone={toneOf(ofLimits, known.unknownKeys.some(isLimit))}
          open={open === 'limits'}
          onPress={toggleLimits}
          style={styles.limits}
        />
      </View>
      {open === 'limits' && (
        <LimitsPanel
          {...{settings, actions, hasGases}}
          altitude={draft.altitude}
          findings={ofLimits}
          needsDeco={needsDecoLimit(set)}
          hasDiluent={modeFor(set) === 'ccr'}
        />
      )}
      {hasGases ? (
        <GasList
          drafts={draft.gases}
          profile={known}
          findings={findings}
          openKey={typeof open === 'number' ? open : null}
          onOpen={onOpen}
          onChange={actions.setGas}
          onMove={actions.moveGas}
          onRemove={removeGas}
        />
      ) : (
        <AppText colour="muted">{t('profiles.noGases')}</AppText>
      )}
      {removed && !full && (
        <View style={layout.row}>
          <LiveText colour="muted" style={layout.fill}>
            {t('profiles.removed', {
              gas: format.mix({...removed.gas.base, ...readGas(removed.gas)}),
            })}
          </LiveText>
          <Button
            kind="quiet"
            icon="undo"
            label={t('common.undo')}
            onPress={() => {
              actions.restoreGas(removed.gas, removed.index);
              setRemoved(null);
            }}
          />
        </View>
      )}
      <View style={styles.bottom}>
        {full ? (
          <AppText kind="small" style={layout.shrink}>
            {t('profiles.full', {limit: maxGases})}
          </AppText>
        ) : (
          <Button
            kind="quiet"
            icon="plus"
            label={t('profiles.addGas')}
            onPress={addGas}
            style={styles.add}
          />
        )}
        <Disclosure
          label={t('profiles.otherSettings', {number: otherCount})}
          tone={toneOf(ofOthers, !known.unknownKeys.every(isLimit))}
          open={open === 'settings'}
          onPress={toggleOthers}
          style={layout.shrink}
        />
      </View>
      {open === 'settings' && (
        <OtherSettingsPanel
          {...{settings, actions, hasGases, deviceId}}
          findings={ofOthers}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fields: {gap: 10},
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: 16,
    rowGap: 4,
  },
  depth: {flexGrow: 1, flexBasis: 104},
  limits: {flexGrow: 6, flexBasis: 150, justifyContent: 'space-between'},
  bottom: {...layout.wrap, justifyContent: 'space-between'},
  add: {paddingHorizontal: 0},
});
