import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {pushSteps, type Device} from '../../models';
import type {PushRun} from '../../store';
import {gutter, layout, themed} from '../../stylesheets';
import {deviceName, useFormat} from '../format';
import {Findings} from '../gases';
import {AppText, Panel, Steps} from '../generic';
import {ChangeList} from './ChangeList';
import {LimitationNotes} from './LimitationNotes';

type Props = {device: Device; run: PushRun};

/** One computer's steps, and what it has to ask before the write. */
export const ComputerRun = memo(
  ({device, run: {step, question}}: Props): ReactElement => {
    const {t} = useFormat();
    const styles = useStyles();
    const name = deviceName(t, device);
    return (
      <View role="group" aria-label={name} style={styles.run}>
        <AppText kind="section" colour="onBrand">
          {name}
        </AppText>
        {question ? (
          <Panel style={styles.question}>
            <AppText kind="strong">
              {t(`push.questions.${question.kind}`)}
            </AppText>
            <Findings findings={question.findings} />
            {question.changes.length > 0 && (
              <ChangeList changes={question.changes} />
            )}
            {question.kind !== 'keepFill' && (
              <LimitationNotes limitations={question.limitations} />
            )}
          </Panel>
        ) : (
          <Steps
            names={pushSteps.map(each => t(`push.steps.${each}`))}
            current={pushSteps.indexOf(step)}
          />
        )}
      </View>
    );
  },
);

const useStyles = themed(palette => ({
  run: {
    ...layout.stack,
    marginHorizontal: -gutter,
    padding: gutter,
    backgroundColor: palette.brand,
  },
  question: {backgroundColor: palette.page},
}));
