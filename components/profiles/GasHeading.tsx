import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../stylesheets';
import {IconButton, AppText} from '../generic';
import type {DraftActions} from './useDraft';

type PlaceProps = {index: number; last: boolean; actions: DraftActions};

const PlaceControls = memo(({index, last, actions}: PlaceProps) => {
  const {t} = useTranslation();
  const number = index + 1;
  return (
    <View style={styles.controls}>
      <IconButton
        icon="up"
        label={t('profiles.moveUp', {number})}
        disabled={index === 0}
        onPress={() => actions.moveGas(index, -1)}
      />
      <IconButton
        icon="down"
        label={t('profiles.moveDown', {number})}
        disabled={last}
        onPress={() => actions.moveGas(index, 1)}
      />
      <IconButton
        icon="trash"
        label={t('profiles.removeGas', {number})}
        onPress={() => actions.removeGas(index)}
      />
    </View>
  );
});

export const GasHeading = memo(
  ({name, ...controls}: PlaceProps & {name: string}): ReactElement => {
    const {t} = useTranslation();
    return (
      <View style={styles.heading}>
        <View style={layout.column}>
          <AppText kind="label">
            {controls.index === 0
              ? t('gas.starting')
              : t('gas.number', {number: controls.index + 1})}
          </AppText>
          <AppText kind="section">{name}</AppText>
        </View>
        <PlaceControls {...controls} />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  controls: {flexDirection: 'row', marginRight: -8},
});
