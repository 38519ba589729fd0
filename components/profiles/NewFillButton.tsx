import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {readSlots} from '../../diving';
import {
  selectComputerState,
  selectIsPushing,
  useAppSelector,
} from '../../store';
import {Button} from '../generic';
import {NewFill} from './NewFill';

/** Nothing for a computer that has no gas table, or has not been read. */
export const NewFillButton = ({
  deviceId,
  name,
  style,
}: {
  deviceId: string;
  name: string;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null => {
  const {t} = useTranslation();
  const contents = useAppSelector(
    state => selectComputerState(state, deviceId).contents,
  );
  const pushing = useAppSelector(selectIsPushing);
  const [open, setOpen] = useState(false);
  return contents && readSlots(contents.reading.values).length > 0 ? (
    <>
      <Button
        kind="main"
        icon="cylinder"
        label={t('fill.title')}
        spoken={t('common.labelled', {label: t('fill.title'), text: name})}
        disabled={pushing}
        onPress={() => setOpen(true)}
        style={style}
      />
      {open && (
        <NewFill {...{deviceId, contents}} onClose={() => setOpen(false)} />
      )}
    </>
  ) : null;
};
