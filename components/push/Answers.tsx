import type {ReactElement} from 'react';
import {View} from 'react-native';
import {pushConfirmed, useAppDispatch, type PushRun} from '../../store';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {Button} from '../generic';

type Props = {
  runs: Record<string, PushRun>;
  onBlue: boolean;
  onDecline: (deviceIds: string[]) => void;
};

/** Stands below the computers' questions, and answers all that are of one kind at once. */
export const Answers = ({
  runs,
  onBlue,
  onDecline,
}: Props): ReactElement | null => {
  const {t} = useFormat();
  const dispatch = useAppDispatch();
  const all = Object.entries(runs).flatMap(([deviceId, {question}]) =>
    question ? {deviceId, ...question} : [],
  );
  if (all.length === 0) {
    return null;
  }
  const aboutFill = all.filter(({kind}) => kind === 'keepFill');
  const main = onBlue ? 'onBrand' : 'main';
  const plain = onBlue ? 'onBrandPlain' : 'plain';
  const confirm = (asked: typeof all, keepFill?: boolean) => () =>
    asked.forEach(({deviceId}) =>
      dispatch(pushConfirmed({deviceId, keepFill})),
    );
  return (
    <View style={layout.stack}>
      {aboutFill.length > 0 ? (
        <>
          <Button
            kind={main}
            label={t('push.keepFill')}
            onPress={confirm(aboutFill, true)}
          />
          <Button
            kind={plain}
            label={t('push.replaceFill')}
            onPress={confirm(aboutFill, false)}
          />
        </>
      ) : (
        <Button
          kind={main}
          label={t(
            all.some(({findings}) => findings.length > 0)
              ? 'push.acceptAndPush'
              : 'push.confirm',
          )}
          onPress={confirm(all)}
        />
      )}
      <Button
        kind={plain}
        label={t('push.dontPush')}
        onPress={() => onDecline(all.map(({deviceId}) => deviceId))}
      />
    </View>
  );
};
