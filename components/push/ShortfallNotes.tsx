import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Shortfall} from '../../models';
import {useFormat} from '../common/useFormat';
import {Banner} from '../generic';
import {settingName} from '../settings/settingText';

/** What a computer can't take. */
export const ShortfallNotes = ({
  shortfall,
}: {
  shortfall: Shortfall;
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
