import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  selectComputerStatus,
  selectIsPushing,
  useAppSelector,
} from '../../store';
import {useFormat} from '../format';
import {Button} from '../generic';
import {changeLines} from './changeLines';
import {useStartPush} from './useStartPush';

const mostNamed = 2;

/** Says what comes back. After an undo it is Redo. */
export const UndoButton = ({
  deviceId,
}: {
  deviceId: string;
}): ReactElement | null => {
  const {t} = useTranslation();
  const format = useFormat();
  const start = useStartPush();
  const {undo} = useAppSelector(state => selectComputerStatus(state, deviceId));
  const pushing = useAppSelector(selectIsPushing);
  if (!undo) {
    return null;
  }
  const lines = changeLines(t, format, undo.changes, undo.setup);
  const named = lines.flatMap(({short}) => short ?? []).slice(0, mostNamed);
  const shown =
    named.length > 0
      ? named
      : lines.slice(0, 1).map(({label, to}) => `${label} ${to}`);
  const what = shown.join(', ') + (lines.length > shown.length ? ' …' : '');
  return (
    <Button
      icon="undo"
      label={t(undo.redo ? 'push.redo' : 'push.undo', {what})}
      disabled={pushing}
      onPress={() =>
        start({kind: 'undo', redo: undo.redo, deviceIds: [deviceId]})
      }
    />
  );
};
