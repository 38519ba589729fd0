// The tests run in Los Angeles, where midnight UTC is the day before.
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {NativeModules, Platform} from 'react-native';
import {DatePicker} from '../../components/forms/DatePicker';
import {renderInEnglish} from '../support/phone/inEnglish';

/** Moves the system's picker on from where it opens. */
const moveBy = (mode, ms) => {
  if (Platform.OS === 'ios') {
    const picker = screen.getByLabelText('When');
    expect(picker.props.timeZoneName).toBe('UTC');
    fireEvent(picker, 'change', {
      nativeEvent: {timestamp: picker.props.date + ms},
    });
  } else {
    const dialog =
      NativeModules[mode === 'date' ? 'RNCDatePicker' : 'RNCTimePicker'];
    dialog.open.mockImplementationOnce(async ({value}) => ({
      action: `${mode}SetAction`,
      timestamp: value + ms,
    }));
    fireEvent.press(screen.getByLabelText(/^When/));
    expect(dialog.open.mock.lastCall[0].timeZoneName).toBe('UTC');
  }
};

test.each([
  ['date', '2025-03-08', 24, '2025-03-09'],
  ['time', '01:30', 1, '02:30'],
])(
  'the %s %s, moved by %d hours, is %s',
  async (mode, value, hours, picked) => {
    const onChange = jest.fn();
    renderInEnglish(<DatePicker label="When" {...{mode, value, onChange}} />);
    moveBy(mode, hours * 3600_000);
    await waitFor(() => expect(onChange).toHaveBeenCalledWith(picked));
  },
);

test('an optional date can be cleared', () => {
  const onChange = jest.fn();
  renderInEnglish(
    <DatePicker
      optional
      label="When"
      mode="date"
      value="2025-03-08"
      onChange={onChange}
    />,
  );
  fireEvent.press(screen.getByLabelText('Clear “When”'));
  expect(onChange).toHaveBeenCalledWith('');
});
