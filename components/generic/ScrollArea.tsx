import {
  createContext,
  useContext,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';
import {Busy} from './busy';

/** What a page or sheet shares with its text fields. */
export const FieldContext = createContext<{
  canFocus: boolean;
  focusedField: RefObject<View | null>;
}>({canFocus: true, focusedField: {current: null}});

/** Both React Native and its web version have this method, though the types don't. */
type Scroller = ScrollView & {getInnerViewRef: () => View};

type Props = ScrollViewProps & {
  ref?: Ref<ScrollView>;
  /** False while it slides in, when Android would focus a field and show no keyboard. */
  opened: boolean;
};

/** The body of a page or sheet. It keeps the focused field in view when the keyboard or a footer takes room. */
export const ScrollArea = ({ref, opened, ...props}: Props): ReactElement => {
  const scroller = useRef<Scroller>(null);
  useImperativeHandle(ref, () => scroller.current as Scroller, []);
  const focusedField = useRef<View>(null);
  const view = useRef({top: 0, height: 0}).current;
  const busy = useContext(Busy);
  const canFocus = opened || Platform.OS === 'web';

  const keepFieldInView = ({nativeEvent}: LayoutChangeEvent): void => {
    const bottomBefore = view.top + view.height;
    view.height = nativeEvent.layout.height;
    const content = scroller.current?.getInnerViewRef();
    if (content) {
      focusedField.current?.measureLayout(
        content,
        (_x, top, _width, height) => {
          const y = Math.min(top, top + height - view.height);
          // A field that the diver has scrolled away from stays where it is.
          if (top < bottomBefore && y > view.top) {
            view.top = y;
            scroller.current?.scrollTo({y, animated: false});
          }
        },
      );
    }
  };

  return (
    <FieldContext value={useMemo(() => ({canFocus, focusedField}), [canFocus])}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({nativeEvent}) => (view.top = nativeEvent.contentOffset.y)}
        onLayout={keepFieldInView}
        {...props}
        contentContainerStyle={[
          props.contentContainerStyle,
          busy && styles.busy,
        ]}
      />
    </FieldContext>
  );
};

/** For maps and the system's pickers, which know nothing of `Busy`. */
const styles = StyleSheet.create({busy: {pointerEvents: 'none'}});
