import {fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {PublisherLinks} from '../../components/account/PublisherLinks';
import {renderInEnglish} from '../support/phone/inEnglish';

jest.mock('../../app.json', () => ({
  termsUrl: ' https://example.com/terms ',
  privacyUrl: '',
  contactUrl: 'mailto:help@example.com',
}));

beforeEach(() => {
  renderInEnglish(<PublisherLinks agreeing />);
});

test('only the links that the publisher gave are shown, and they open', () => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  expect(screen.queryByText('Privacy policy')).toBeNull();
  expect(screen.getByText(/you accept the terms/)).toBeTruthy();
  fireEvent.press(screen.getByText('Terms of use'));
  expect(open).toHaveBeenLastCalledWith('https://example.com/terms');
});

test('a phone with no mail app shows the address', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No app'));
  fireEvent.press(screen.getByText('Contact'));
  expect(await screen.findByText(/help@example.com/)).toBeTruthy();
});
