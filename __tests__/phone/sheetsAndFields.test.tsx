import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Modal, Platform, ScrollView, TextInput, View} from 'react-native';
import {Button, Page, Sheet, TextField} from '../../components/generic';
import {Stack} from '../../components/navigation/Stack';
import {renderInEnglish} from '../support/phone/inEnglish';

const {focus, setSelection} = TextInput.prototype;
const navigator = createNavigationContainerRef();
const Linked = () => null;
const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));
const openModals = () =>
  screen.UNSAFE_queryAllByType(Modal).map(({props}) => props['aria-label']);

const show = Screen =>
  renderInEnglish(
    <NavigationContainer ref={navigator}>
      <Stack.Navigator>
        <Stack.Screen name="First" component={Screen} />
        <Stack.Screen name="Linked" component={Linked} />
      </Stack.Navigator>
    </NavigationContainer>,
  );

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('sheets', () => {
  const TwoSheets = () => {
    const [asking, setAsking] = useState(false);
    return (
      <>
        <Sheet title="Menu">
          <Button label="Ask" onPress={() => setAsking(true)} />
        </Sheet>
        {asking && <Sheet title="Question" onClose={() => setAsking(false)} />}
      </>
    );
  };

  test('a second sheet opens only after the first has gone, and the first then returns', async () => {
    show(TwoSheets);
    await wait(100);
    for (const [name, next] of [
      ['Ask', 'Question'],
      ['Close', 'Menu'],
    ]) {
      fireEvent.press(screen.getByRole('button', {name}));
      expect(openModals()).toEqual([]);
      await wait(100);
      expect(openModals()).toEqual([next]);
    }
  });

  test('a link’s screen comes in front of an open sheet, which waits behind it', async () => {
    show(TwoSheets);
    await wait(100);
    act(() => navigator.navigate('Linked'));
    await wait(100);
    expect(openModals()).toEqual([]);
    act(() => navigator.goBack());
    await wait(100);
    expect(openModals()).toEqual(['Menu']);
  });

  test('a sheet inside a sheet is refused', () => {
    show(() => (
      <Sheet title="Menu">
        <Sheet title="Question" />
      </Sheet>
    ));
    expect(() => act(() => jest.advanceTimersByTime(100))).toThrow(
      'never inside',
    );
  });
});

describe('a field that opens with a figure in it', () => {
  const oxygen = (
    <TextField
      autoFocus
      selectTextOnFocus
      label="O2"
      value="21"
      keyboardType="decimal-pad"
    />
  );
  const OnPage = () => <Page>{oxygen}</Page>;

  test('is focused once, by command, when its screen has slid in', async () => {
    show(OnPage);
    const input = screen.getByLabelText('O2');
    expect(input.props.autoFocus).toBeUndefined();
    expect(focus).not.toHaveBeenCalled();
    fireEvent(input, 'appear');
    expect(focus).toHaveBeenCalledTimes(1);
    await wait(1000);
    expect(focus).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['a page that missed its screen’s transition', OnPage],
    [
      'a sheet, once that has risen',
      () => <Sheet title="Fill">{oxygen}</Sheet>,
    ],
  ])('is focused on %s', async (_, Screen) => {
    show(Screen);
    await wait(100);
    expect(focus).not.toHaveBeenCalled();
    await wait(1000);
    expect(focus).toHaveBeenCalledTimes(1);
  });

  test('has its figure selected, on Android without the prop that selects again at a resize', () => {
    show(OnPage);
    const input = screen.getByLabelText('O2');
    fireEvent(input, 'focus');
    expect([input.props.selectTextOnFocus, setSelection.mock.calls]).toEqual(
      Platform.select({ios: [true, []], android: [false, [[0, 2]]]}),
    );
    expect(input.props.inputAccessoryViewButtonLabel).toBe('Done');
  });

  test.each([
    [
      'is scrolled above a footer that grows over it',
      300,
      [[{y: 120, animated: false}]],
    ],
    ['stays put while it is in view', 100, []],
    ['stays put if the diver has scrolled away', 900, []],
  ])('%s', (_, top, scrolls) => {
    show(OnPage);
    const input = screen.getByLabelText('O2');
    const resize = height =>
      fireEvent(input, 'layout', {nativeEvent: {layout: {height}}});
    ScrollView.prototype.getInnerViewRef.mockReturnValue({});
    View.prototype.measureLayout.mockImplementation((_content, give) =>
      give(0, top, 200, 70),
    );
    resize(400);
    fireEvent(input, 'focus');
    resize(250);
    expect(ScrollView.prototype.scrollTo.mock.calls).toEqual(scrolls);
  });
});
