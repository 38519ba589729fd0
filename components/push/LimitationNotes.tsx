import type {ReactElement} from 'react';
import type {ModChange, PushLimitations} from '../../models';
import {settingName, useFormat} from '../format';
import {Banner, Note} from '../generic';

/** What a computer can't take. */
export const LimitationNotes = ({
  limitations,
}: {
  limitations: PushLimitations;
}): ReactElement => {
  const format = useFormat();
  const {t} = format;
  const {gasesLeftOut, keysLeftOut, loweredMods, keptMods} = limitations;
  const figures = ({mix, fromM, toM}: ModChange) => ({
    gas: format.mix(mix),
    from: format.maxDepth(fromM),
    to: format.maxDepth(toM),
  });
  const [first, ...others] = [
    ...loweredMods.map(mod => t('push.modLowered', figures(mod))),
    ...keptMods.map(mod => t('push.modKept', figures(mod))),
    ...(keysLeftOut.length > 0
      ? [
          t('push.keysLeftOut', {
            names: keysLeftOut.map(key => settingName(t, key)).join(', '),
          }),
        ]
      : []),
  ];
  return (
    <>
      {gasesLeftOut && (
        <Banner
          tone="caution"
          title={t('push.gasesLeftOut.title')}
          text={t('push.gasesLeftOut.text')}
        />
      )}
      {first ? (
        <Banner tone="caution" text={first}>
          {others.map((text, index) => (
            <Note key={index} tone="caution" text={text} />
          ))}
        </Banner>
      ) : null}
    </>
  );
};
