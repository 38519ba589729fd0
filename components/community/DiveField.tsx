import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {Dive} from '../../models';
import {selectDivesNewestFirst, useAppSelector} from '../../store';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {Button, IconButton, Note, PickerSheet} from '../generic';
import {DiveRow} from '../logbook/DiveRow';

type Props = {dive: Dive | undefined; onChange: (id: string | null) => void};

/** Links one of the diver's own dives to a post. */
export const DiveField = ({dive, onChange}: Props): ReactElement => {
  const {t} = useFormat();
  const dives = useAppSelector(selectDivesNewestFirst);
  const [picking, setPicking] = useState(false);
  const pick = (id: string) => {
    setPicking(false);
    onChange(id);
  };
  return dive ? (
    <View style={layout.tight}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <DiveRow dive={dive} />
        </View>
        <IconButton
          icon="close"
          label={t('community.composer.unlinkDive')}
          onPress={() => onChange(null)}
        />
      </View>
      {dive.privacy === 'followers' && (
        <Note tone="info" text={t('community.composer.followersOnly')} />
      )}
    </View>
  ) : (
    <>
      <Button
        icon="logbook"
        label={t('community.composer.linkDive')}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickerSheet
          title={t('community.composer.linkDive')}
          empty={t('community.composer.noDives')}
          items={dives}
          nameOf={({siteName}) => siteName}
          render={item => <DiveRow dive={item} onPress={pick} />}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
};
