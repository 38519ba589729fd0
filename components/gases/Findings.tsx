import isEqual from 'fast-deep-equal';
import {memo, type ReactElement} from 'react';
import {isRed, redsWorstFirst} from '../../diving';
import type {Finding} from '../../models';
import {useFormat} from '../format';
import {Banner} from '../generic';
import {findingText} from './findingText';

type Props = {findings: Finding[]; withHelium?: boolean};

/** Red ones first, the worst at the top. */
export const Findings = memo(({findings, withHelium}: Props): ReactElement => {
  const format = useFormat();
  const {t} = format;
  return (
    <>
      {[
        ...redsWorstFirst(findings),
        ...findings.filter(finding => !isRed(finding)),
      ].map((finding, place) => (
        <Banner
          key={place}
          tone={isRed(finding) ? 'danger' : 'caution'}
          text={findingText(t, format, finding, withHelium)}
        />
      ))}
    </>
  );
}, isEqual);
