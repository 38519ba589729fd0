import isEqual from 'fast-deep-equal';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Finding} from '../../models';
import {useFormat} from '../format';
import {Banner} from '../generic';
import {findingText} from './findingText';

const isCaution = (finding: Finding): number =>
  Number(finding.level === 'caution');

/** Red ones first. */
export const Findings = memo(
  ({findings}: {findings: Finding[]}): ReactElement => {
    const {t} = useTranslation();
    const format = useFormat();
    return (
      <>
        {[...findings]
          .sort((a, b) => isCaution(a) - isCaution(b))
          .map((finding, place) => (
            <Banner
              key={place}
              tone={isCaution(finding) ? 'caution' : 'danger'}
              text={findingText(t, format, finding)}
            />
          ))}
      </>
    );
  },
  isEqual,
);
