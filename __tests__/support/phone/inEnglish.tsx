import {render} from '@testing-library/react-native';
import i18next from 'i18next';
import {createFormat} from '../../../components/format/format';
import {FormatContext} from '../../../components/format/useFormat';
import {applyLanguage} from '../../../translation';

/** Draws one part of the app by itself, with no store. */
export const renderInEnglish = part => {
  applyLanguage('en');
  const format = createFormat(i18next.t, 'en', 'metric');
  return render(<FormatContext value={format}>{part}</FormatContext>);
};
