import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {
  checkProfile,
  completeValues,
  isBlock,
  profileVersion,
  type NumberRule,
} from '../../diving';
import {maxProfileNameLength, plannedDepthRangeM} from '../../models';
import {
  selectIsPushing,
  selectProfile,
  storeProfile,
  useAppSelector,
  useAppStore,
  useCommand,
} from '../../store';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {useLeaveGuard} from '../forms';
import {FigureField} from '../gases/FigureField';
import {findingText} from '../gases/findingText';
import {Page, TextField, useStableCallback} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {usePushFlow} from '../push/usePushFlow';
import {isShownBesideSetting} from '../settings/SettingsForm';
import {DraftGases} from './DraftGases';
import {DraftSettings} from './DraftSettings';
import {EditorFooter} from './EditorFooter';
import {openingDraft} from './openingDraft';
import {ProfileActions} from './ProfileActions';
import {useDraft, type DraftActions} from './useDraft';

const depthRule: NumberRule = {...plannedDepthRangeM, unit: 'm', decimals: 0};

type BasicsProps = {
  name: string;
  plannedDepthM: number;
  nameMissing: boolean;
  actions: DraftActions;
};

const Basics = memo(
  ({name, plannedDepthM, nameMissing, actions}: BasicsProps) => {
    const {t} = useTranslation();
    const {units} = useFormat();
    return (
      <View style={layout.columns}>
        <TextField
          label={t('profiles.name')}
          value={name}
          maxLength={maxProfileNameLength}
          error={nameMissing}
          onChangeText={actions.rename}
          style={layout.wideColumn}
        />
        <FigureField
          key={units}
          label={t('profiles.plannedDepth')}
          rule={depthRule}
          value={plannedDepthM}
          onChange={actions.setDepth}
          style={layout.column}
        />
      </View>
    );
  },
);

export const ProfileEditor = ({
  route: {params},
  navigation,
}: ScreenProps<'ProfileEditor'>): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const store = useAppStore();
  const [start] = useState(() => openingDraft(t, store.getState(), params));
  const {draft, gasKeys, edited, actions} = useDraft(start);
  const saved = useAppSelector(state =>
    selectProfile(state, 'profileId' in params ? params.profileId : null),
  );
  const pushing = useAppSelector(selectIsPushing);
  const saving = useCommand(storeProfile);
  const guard = useLeaveGuard(edited);
  const pushFlow = usePushFlow(params.deviceId);
  const [tried, setTried] = useState(false);

  const name = draft.name.trim();
  const content = {...draft, name, values: completeValues(draft)};
  const findings = checkProfile(content);
  const block = findings.find(isBlock);
  const obstacle = block
    ? findingText(t, format, block)
    : name === ''
      ? t('profiles.nameMissing')
      : null;

  const close = useStableCallback(() => guard.leave(navigation.goBack));
  const whenValid = (proceed: () => void): void => {
    Keyboard.dismiss();
    setTried(true);
    if (!obstacle) {
      proceed();
    }
  };
  // What is pushed is what is on screen, even if another phone's edit has arrived since.
  const sameVersion = (): boolean =>
    saved !== undefined && profileVersion(saved) === profileVersion(content);
  const saveAndClose = async (): Promise<string | null> => {
    const result =
      saved?.name === name && sameVersion()
        ? ({ok: true, value: saved.id} as const)
        : await saving.run({...content, id: saved?.id});
    if (result.ok) {
      close();
    }
    return result.ok ? result.value : null;
  };
  const offerPush = (preview: boolean): void =>
    whenValid(() => {
      const accepted = saved && sameVersion() ? saved.accepted : [];
      pushFlow.begin({
        profile: {...content, id: saved?.id ?? '', accepted},
        preview,
        save: saveAndClose,
      });
    });
  const onSave = useStableCallback(() =>
    saved && !edited ? close() : whenValid(saveAndClose),
  );
  const onPush = useStableCallback(() => offerPush(false));
  const onPreview = useStableCallback(() => offerPush(true));
  const onDuplicate = useStableCallback(
    () =>
      saved &&
      navigation.replace('ProfileEditor', {
        copyOf: saved.id,
        deviceId: params.deviceId,
      }),
  );

  return (
    <Page
      footer={
        <EditorFooter
          obstacle={tried ? obstacle : null}
          redWarnings={
            findings.filter(finding => finding.level === 'confirm').length
          }
          failure={saving.failure}
          busy={saving.busy}
          pushing={pushing}
          onSave={onSave}
          onPush={onPush}
        />
      }>
      <Basics
        name={draft.name}
        plannedDepthM={draft.plannedDepthM}
        nameMissing={tried && name === ''}
        actions={actions}
      />
      <DraftGases
        content={content}
        gasKeys={gasKeys}
        findings={findings}
        actions={actions}
      />
      <DraftSettings
        values={content.values}
        hasGases={draft.gases.length > 0}
        findings={findings.filter(
          finding => finding.gas === undefined && isShownBesideSetting(finding),
        )}
        actions={actions}
      />
      <ProfileActions
        saved={saved}
        onPreview={onPreview}
        onDuplicate={onDuplicate}
        onDeleted={close}
      />
      {pushFlow.sheet}
      {guard.question}
    </Page>
  );
};
