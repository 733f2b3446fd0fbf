import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { DarkThemeProvider, spacing } from '../theme';
import { TOAST_TYPE, type ToastContent } from './toast';
import { ToastCard } from './ToastCard';

const toastConfig: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader would still reach it.
  [TOAST_TYPE]: ({ isVisible, props, hide }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} onHide={hide} />,
};

/** Mount once, after every view that a toast must cover. */
export const ToastHost = () => {
  const insets = useSafeAreaInsets();
  return (
    <DarkThemeProvider>
      <Toast
        type={TOAST_TYPE}
        config={toastConfig}
        topOffset={insets.top + spacing.xs}
      />
    </DarkThemeProvider>
  );
};
