import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {pushSteps, type Device} from '../../models';
import {
  pushCancelled,
  pushConfirmed,
  useAppDispatch,
  type PushRun,
} from '../../store';
import {gutter, layout, themed} from '../../stylesheets';
import {deviceName} from '../format';
import {Findings} from '../gases';
import {AppText, Button, Panel, Steps} from '../generic';
import {ChangeList} from './ChangeList';
import {LimitationNotes} from './LimitationNotes';

type Props = {device: Device; run: PushRun};

/** One computer's steps, and what it has to ask before the write. */
export const ComputerRun = ({
  device,
  run: {step, question},
}: Props): ReactElement => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const name = deviceName(t, device);
  return (
    <View role="group" aria-label={name} style={styles.run}>
      <AppText kind="section" colour="onBrand">
        {name}
      </AppText>
      {question ? (
        <>
          <Panel style={styles.question}>
            <AppText kind="strong">
              {t(question.changes ? 'push.preview' : 'push.newWarnings')}
            </AppText>
            <Findings findings={question.findings} />
            {question.changes && (
              <ChangeList
                changes={question.changes}
                setup={question.write.setup}
              />
            )}
            <LimitationNotes limitations={question.write.limitations} />
          </Panel>
          <Button
            kind="onBrand"
            label={t(
              question.findings.length > 0
                ? 'push.acceptAndPush'
                : 'push.confirm',
            )}
            onPress={() => dispatch(pushConfirmed(device.id))}
          />
          <Button
            kind="onBrandPlain"
            label={t('push.dontPush')}
            onPress={() => dispatch(pushCancelled(device.id))}
          />
        </>
      ) : (
        <Steps
          names={pushSteps.map(each => t(`push.steps.${each}`))}
          current={pushSteps.indexOf(step)}
        />
      )}
    </View>
  );
};

const useStyles = themed(palette => ({
  run: {
    ...layout.stack,
    marginHorizontal: -gutter,
    padding: gutter,
    backgroundColor: palette.brand,
  },
  question: {backgroundColor: palette.page},
}));
