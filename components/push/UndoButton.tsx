import type {ReactElement} from 'react';
import type {Computer} from '../../diving';
import {useFormat} from '../format';
import {Button} from '../generic';
import {changeLines} from './changeLines';
import {useStartPush} from './useStartPush';

const mostNamed = 2;

/** Says what comes back on the first computer; each shows its own changes before the write. After an undo it is Redo. */
export const UndoButton = ({
  computers,
}: {
  computers: Computer[];
}): ReactElement | null => {
  const format = useFormat();
  const {t} = format;
  const {start, pushing} = useStartPush();
  const [undo] = computers.flatMap(({status}) => status.undo ?? []);
  if (!undo) {
    return null;
  }
  const deviceIds = computers
    .filter(({status}) => status.undo?.redo === undo.redo)
    .map(({device}) => device.id);
  const lines = changeLines(t, format, undo.changes);
  const named = lines.flatMap(({short}) => short ?? []).slice(0, mostNamed);
  const shown =
    named.length > 0
      ? named
      : lines.slice(0, 1).map(({label, to}) => `${label} ${to}`);
  const count = lines.length - shown.length;
  const what =
    shown.join(', ') + (count > 0 ? ` ${t('findings.more', {count})}` : '');
  return (
    <Button
      icon="undo"
      label={t(undo.redo ? 'push.redo' : 'push.undo', {what})}
      disabled={pushing}
      onPress={() => start({kind: 'undo', redo: undo.redo, deviceIds})}
    />
  );
};
