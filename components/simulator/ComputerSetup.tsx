import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {HeldProfile} from '../../models';
import {selectUser, useAppSelector, type PracticeComputer} from '../../store';
import {layout} from '../../stylesheets';
import {Banner, Button, Choice, Section} from '../generic';
import {ProfileSheet, SettingsSheet} from './SetupSheets';

type Props = {
  computers: PracticeComputer[];
  chosen: PracticeComputer;
  plannedDepthM: number;
  onChange: (computer: PracticeComputer) => void;
};

/** Chooses the virtual computer, and changes its settings or gives it a profile. */
export const ComputerSetup = ({
  computers,
  chosen,
  plannedDepthM,
  onChange,
}: Props): ReactElement => {
  const {t} = useTranslation();
  const signedIn = useAppSelector(state => selectUser(state) !== null);
  const [open, setOpen] = useState<'settings' | 'profiles' | null>(null);
  const [tried, setTried] = useState<HeldProfile | null>(null);
  const OpenSheet = open === 'settings' ? SettingsSheet : ProfileSheet;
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
        onChange={computer => {
          setTried(null);
          onChange(computer);
        }}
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
      {tried && (
        <Banner
          tone={tried.partial ? 'caution' : 'success'}
          text={t(
            `simulator.${tried.partial ? 'profilePartial' : 'profileApplied'}`,
            {name: tried.name},
          )}
        />
      )}
      {open && (
        <OpenSheet
          computer={chosen}
          plannedDepthM={plannedDepthM}
          onClose={() => setOpen(null)}
          onWritten={(computer, {intent}) => {
            onChange(computer);
            setTried(intent.sent.held);
            setOpen(null);
          }}
        />
      )}
    </Section>
  );
};
