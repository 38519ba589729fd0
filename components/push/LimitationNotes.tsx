import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PushLimitations} from '../../models';
import {settingName, useFormat} from '../format';
import {Banner} from '../generic';

/** What a computer can't take. */
export const LimitationNotes = ({
  shortfall,
}: {
  shortfall: PushLimitations;
}): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const {gasesLeftOut, keysLeftOut, loweredMods} = shortfall;
  return (
    <>
      {gasesLeftOut && (
        <Banner
          tone="caution"
          title={t('push.gasesLeftOut.title')}
          text={t('push.gasesLeftOut.text')}
        />
      )}
      {loweredMods.map(({gas, mix, fromM, toM}) => (
        <Banner
          key={gas}
          tone="caution"
          text={t('push.modLowered', {
            gas: format.mix(mix),
            from: format.maxDepth(fromM),
            to: format.maxDepth(toM),
          })}
        />
      ))}
      {keysLeftOut.length > 0 && (
        <Banner
          tone="caution"
          text={t('push.keysLeftOut', {
            names: keysLeftOut.map(key => settingName(t, key)).join(', '),
          })}
        />
      )}
    </>
  );
};
