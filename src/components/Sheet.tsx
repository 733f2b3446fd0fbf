import {
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useCallback, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { applyAlpha, createThemedStyles, radii, spacing } from '../theme';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { useIsNarrowScreen } from './useIsNarrowScreen';
import { useSheetPresentation } from './useSheetPresentation';

interface OpenSheetProps extends SheetContentProps {
  /** Pass false while `onClose` might leave the sheet open, such as to ask about unsaved text. */
  canSwipeToClose?: boolean;
}

const SPRING_CONFIG = {
  damping: 22,
  stiffness: 240,
  mass: 1,
  overshootClamping: true,
};
const SCREEN_HEADER_HEIGHT = 60;
const TALL_SNAP_POINTS = ['100%'];
/** By default the sheet also takes horizontal drags, which stops a `Rail` from scrolling on Android. */
const DRAG_ACTIVATION_OFFSETS: [number, number] = [-8, 8];

const ModalContainer = ({ children }: PropsWithChildren) => {
  const styles = useStyles();
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
};

// The library's background and handle have untranslated accessibility labels.
const Background = ({ style }: BottomSheetBackgroundProps) => {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
};

const Handle = () => {
  const styles = useStyles();
  return <View style={styles.handle} />;
};

const OpenSheet = ({
  onClose,
  isTall,
  canSwipeToClose = true,
  ...contentProps
}: OpenSheetProps) => {
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowScreen();
  const { modalRef, requestClose } = useSheetPresentation(onClose);
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop {...props} onPress={requestClose} />
    ),
    [requestClose],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={requestClose}
      stackBehavior="push"
      topInset={insets.top + (isNarrow ? spacing.sm : SCREEN_HEADER_HEIGHT)}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!isTall}
      enablePanDownToClose={canSwipeToClose}
      activeOffsetY={DRAG_ACTIVATION_OFFSETS}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      animationConfigs={SPRING_CONFIG}
      // By default the sheet is one accessibility element, which hides its children.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      containerComponent={ModalContainer}
      backdropComponent={renderBackdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <SheetContent {...contentProps} isTall={isTall} onClose={requestClose} />
    </BottomSheetModal>
  );
};

/**
 * The children render in a portal, so they see only the contexts above `BottomSheetModalProvider`.
 * The portal keeps the last content on screen while the sheet slides out.
 */
export const Sheet = ({
  isOpen,
  ...props
}: OpenSheetProps & { isOpen: boolean }) =>
  isOpen ? <OpenSheet {...props} /> : null;

const useStyles = createThemedStyles(({ colors }) => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.glassBorder}`,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: applyAlpha(colors.text, 0.25),
  },
}));
