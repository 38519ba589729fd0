import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {PushableProfile} from '../../models';
import {selectUser, useAppSelector, type PracticeComputer} from '../../store';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {Button, Choice, Section} from '../generic';
import {ProfileSheet, SettingsSheet} from './SetupSheets';

type Props = {
  computers: PracticeComputer[];
  chosen: PracticeComputer;
  plannedDepthM: number;
  onChange: (computer: PracticeComputer) => void;
  onTryProfile: (profile: PushableProfile) => void;
};

/** Chooses the virtual computer, and changes its settings or gives it a profile. */
export const ComputerSetup = ({
  computers,
  chosen,
  plannedDepthM,
  onChange,
  onTryProfile,
}: Props): ReactElement => {
  const {t} = useFormat();
  const signedIn = useAppSelector(state => selectUser(state) !== null);
  const [open, setOpen] = useState<'settings' | 'profiles' | null>(null);
  const close = (): void => setOpen(null);
  const nameOf = ({reading: {model, firmware}}: PracticeComputer): string =>
    computers.filter(each => each.reading.model === model).length > 1
      ? t('simulator.withFirmware', {
          model: t(`simulator.models.${model}`),
          firmware,
        })
      : t(`simulator.models.${model}`);
  return (
    <Section title={t('simulator.computer')}>
      <Choice
        bare
        label={t('simulator.computer')}
        options={computers.map(value => ({value, label: nameOf(value)}))}
        value={chosen}
        onChange={onChange}
      />
      <View style={layout.columns}>
        <Button
          icon="sliders"
          label={t('simulator.settings')}
          onPress={() => setOpen('settings')}
          style={layout.grow}
        />
        {signedIn && (
          <Button
            icon="cylinder"
            label={t('simulator.tryProfile')}
            onPress={() => setOpen('profiles')}
            style={layout.grow}
          />
        )}
      </View>
      {open === 'settings' && (
        <SettingsSheet
          computer={chosen}
          plannedDepthM={plannedDepthM}
          onWritten={onChange}
          onClose={close}
        />
      )}
      {open === 'profiles' && (
        <ProfileSheet onChoose={onTryProfile} onClose={close} />
      )}
    </Section>
  );
};
