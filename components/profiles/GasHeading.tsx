import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../stylesheets';
import {IconButton, Words} from '../generic';
import type {DraftActions} from './useDraft';

type ButtonsProps = {index: number; last: boolean; actions: DraftActions};

const Buttons = memo(({index, last, actions}: ButtonsProps) => {
  const {t} = useTranslation();
  const number = index + 1;
  return (
    <View style={styles.buttons}>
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
  ({name, ...buttons}: ButtonsProps & {name: string}): ReactElement => {
    const {t} = useTranslation();
    return (
      <View style={styles.heading}>
        <View style={layout.column}>
          <Words kind="label">
            {buttons.index === 0
              ? t('gas.starting')
              : t('gas.number', {number: buttons.index + 1})}
          </Words>
          <Words kind="section">{name}</Words>
        </View>
        <Buttons {...buttons} />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  buttons: {flexDirection: 'row', marginRight: -8},
});
