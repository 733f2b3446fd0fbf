import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { i18n } from '../i18n';
import { isFailure } from '../services/failure';
import { SECOND_MS } from '../utils/time';
import { describeFailure } from './describeFailure';
import type { IconComponent } from './Icon';
import type { Action } from './types';

export interface ToastContent {
  message: string;
  /** A second, smaller line. */
  detail?: string;
  icon?: IconComponent;
  action?: Action;
}

export const TOAST_TYPE = 'message';

const TOAST_DURATION_MS = 4 * SECOND_MS;
const ACTION_TOAST_DURATION_MS = 8 * SECOND_MS;

/** Replaces the toast that is showing, if any. */
export const showToast = (content: ToastContent) => {
  const { message, detail, action } = content;
  Toast.show({
    type: TOAST_TYPE,
    props: content,
    visibilityTime: action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(
    detail ? `${message}\n${detail}` : message,
  );
};

export const showFailureToast = (error: unknown, action?: Action) => {
  // The player removed the account, so the interrupted operation needs no report.
  if (isFailure(error, 'aborted')) {
    return;
  }
  const { icon, title, message } = describeFailure(error, i18n.t);
  showToast({ icon, message: title, detail: message, action });
};
