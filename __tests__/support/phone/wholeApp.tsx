import {fireEvent, render, screen} from '@testing-library/react-native/pure';
import {Component} from 'react';
import {buildApp} from '../../../App';
import {createBackend} from '../../../services/backend';
import {accountClosed} from '../../../store/account/slice';

const mockStores = [];
jest.mock('../../../store/create', () => ({
  createAppStore: services => {
    const store = jest
      .requireActual('../../../store/create')
      .createAppStore(services);
    mockStores.push(store);
    return store;
  },
}));

/** With this above it, React logs what a screen throws. */
class Boundary extends Component {
  state = {failed: false};
  static getDerivedStateFromError = () => ({failed: true});
  render = () => (this.state.failed ? null : this.props.children);
}

export const patience = {timeout: 20_000};

/** Starts the app as index.js does, on every real service, against this server. */
export const launchApp = serverUrl => {
  const App = buildApp({backend: createBackend(serverUrl)});
  // A phone crashes on text outside a Text, which a browser forgives.
  render(
    <Boundary>
      <App />
    </Boundary>,
    {unstable_validateStringsRenderedWithinText: true},
  );
};

export const killApp = () => {
  screen.unmount();
  mockStores.splice(0).forEach(store => {
    // Ends the cache's timers too, which would keep Jest waiting.
    store.dispatch(accountClosed());
    store.stop();
  });
};

export const see = text => screen.findAllByText(text, {}, patience);

export const tap = async (name, role = 'button') =>
  fireEvent.press(
    (await screen.findAllByRole(role, {name, disabled: false}, patience)).at(
      -1,
    ),
  );

export const openTab = async name =>
  fireEvent.press(
    await screen.findByLabelText(new RegExp(`^${name}(, tab|$)`), {}, patience),
  );

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, patience), text);
