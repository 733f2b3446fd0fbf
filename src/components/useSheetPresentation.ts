import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

/**
 * Presents the modal while the caller is mounted. `requestClose` is stable, and does nothing
 * after the unmount, so the end of a closing animation cannot close the next sheet.
 */
export const useSheetPresentation = (onClose: () => void) => {
  const modalRef = useRef<BottomSheetModal>(null);
  const onCloseRef = useRef<(() => void) | null>(null);
  const requestClose = useCallback(() => onCloseRef.current?.(), []);

  useLayoutEffect(() => {
    onCloseRef.current = onClose;
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);

  // A layout effect: `dismiss` must run before the portal's cleanup, which otherwise
  // leaves a sheet on screen if its opening animation has not started.
  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        requestClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [requestClose]);

  return { modalRef, requestClose };
};
