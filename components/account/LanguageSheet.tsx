import type {ReactElement} from 'react';
import {languages, type Language} from '../../models';
import {
  editAccount,
  selectLanguage,
  useAppSelector,
  useCommand,
} from '../../store';
import {useFormat} from '../format';
import {Choice, FailureBanner, Sheet} from '../generic';

/** Each in itself, so that it can be found from any other. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
  pt: 'Português',
  de: 'Deutsch',
  ko: '한국어',
};

export const LanguageSheet = ({
  onClose,
}: {
  onClose: () => void;
}): ReactElement => {
  const {t} = useFormat();
  const {run, failure} = useCommand(editAccount);
  const choose = async (language: Language | null): Promise<void> => {
    if ((await run({language})).ok) {
      onClose();
    }
  };
  return (
    <Sheet title={t('account.language')} onClose={onClose}>
      <Choice
        bare
        label={t('account.language')}
        options={[
          {value: null, label: t('account.systemLanguage')},
          ...languages.map(value => ({value, label: languageNames[value]})),
        ]}
        value={useAppSelector(selectLanguage)}
        onChange={choose}
      />
      <FailureBanner failure={failure} />
    </Sheet>
  );
};
