import isEqual from 'fast-deep-equal';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Finding} from '../../models';
import {useFormat} from '../common/useFormat';
import {Banner} from '../generic';
import {findingText} from './findingText';

const isCaution = (finding: Finding): number =>
  Number(finding.level === 'caution');

const FindingBanner = memo(({finding}: {finding: Finding}) => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Banner
      tone={isCaution(finding) ? 'caution' : 'danger'}
      text={findingText(t, format, finding)}
    />
  );
}, isEqual);

/** Red ones first. */
export const Findings = ({findings}: {findings: Finding[]}): ReactElement => (
  <>
    {[...findings]
      .sort((a, b) => isCaution(a) - isCaution(b))
      .map((finding, place) => (
        <FindingBanner key={place} finding={finding} />
      ))}
  </>
);
