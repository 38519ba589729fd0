import {useState, type ReactElement, type ReactNode} from 'react';
import {KeyboardAvoidingView, Pressable, View} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {FailureCode} from '../../models';
import {gutter, layout, radius, themed} from '../../stylesheets';
import {useFormat} from '../format/useFormat';
import {AppText} from './AppText';
import {FailureBanner} from './Banner';
import {Busy, useBusy} from './busy';
import {Button} from './Button';
import {IconButton} from './IconButton';
import {OneModal} from './OneModal';
import {ScrollArea} from './ScrollArea';
import {isSecondTap} from './Touchable';

const orientations: ('portrait' | 'landscape')[] = ['portrait', 'landscape'];

type SheetProps = {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** While its request runs, it can be neither changed nor closed. */
  busy?: boolean;
};

const SheetModal = ({
  title,
  onClose,
  children,
  footer,
  busy,
}: SheetProps): ReactElement => {
  const {t} = useFormat();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [opened, setOpened] = useState(false);
  const close = () => busy || onClose();
  return (
    <Modal
      isVisible
      statusBarTranslucent
      supportedOrientations={orientations}
      aria-label={title}
      animationInTiming={180}
      backdropOpacity={0.55}
      customBackdrop={
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={event => isSecondTap(event) || close()}
          style={styles.backdrop}
        />
      }
      onBackButtonPress={close}
      onModalShow={() => setOpened(true)}
      style={styles.modal}>
      {/* The modal's own keyboard handling is for iOS alone. */}
      <KeyboardAvoidingView behavior="padding" style={styles.holder}>
        <View style={[styles.sheet, {paddingBottom: insets.bottom + 10}]}>
          <View style={styles.head}>
            <AppText kind="section" style={layout.fill}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          <ScrollArea opened={opened} contentContainerStyle={styles.content}>
            {children}
          </ScrollArea>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

/** Rises from the bottom while it is rendered. Android's back button closes it. */
export const Sheet = (props: SheetProps): ReactElement => (
  <OneModal>
    <Busy value={props.busy ?? false}>
      <SheetModal {...props} />
    </Busy>
  </OneModal>
);

type ConfirmProps = {
  title: string;
  text: string;
  confirmLabel: string;
  /** The sheet is busy until the promise that this returns has settled. */
  onConfirm: () => unknown;
  onClose: () => void;
  cancelLabel?: string;
  /** False when nothing is lost by confirming. */
  destructive?: boolean;
  failure?: FailureCode | null;
  children?: ReactNode;
};

export const ConfirmSheet = ({
  title,
  text,
  confirmLabel,
  onConfirm,
  onClose,
  cancelLabel,
  destructive = true,
  failure,
  children,
}: ConfirmProps): ReactElement => {
  const {t} = useFormat();
  const [busy, whileBusy] = useBusy();
  // A failure from the last time that it was open is not shown.
  const [tried, setTried] = useState(false);
  return (
    <Sheet
      busy={busy}
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            kind={destructive ? 'danger' : 'main'}
            label={confirmLabel}
            busy={busy}
            onPress={() => whileBusy(onConfirm).then(() => setTried(true))}
          />
          <Button label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        </>
      }>
      <AppText>{text}</AppText>
      {children}
      {tried && <FailureBanner failure={failure} />}
    </Sheet>
  );
};

const useStyles = themed(palette => ({
  modal: {margin: 0},
  backdrop: {flex: 1, backgroundColor: palette.scrim},
  holder: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  sheet: {
    alignSelf: 'center',
    flexShrink: 1,
    width: '100%',
    maxWidth: 600,
    maxHeight: '90%',
    backgroundColor: palette.page,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.hairline,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  head: {...layout.row, paddingLeft: gutter, paddingRight: 4, paddingTop: 4},
  content: {gap: 12, paddingHorizontal: gutter, paddingBottom: 10},
  footer: {gap: 8, paddingHorizontal: gutter, paddingTop: 8},
}));
