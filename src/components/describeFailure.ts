import type { TFunction } from 'i18next';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wrench from 'lucide-react-native/icons/wrench';
import { toFailure, type FailureKind } from '../services/failure';
import type { IconComponent } from './Icon';

const failureIcons: Partial<Record<FailureKind, IconComponent>> = {
  offline: WifiOff,
  maintenance: Wrench,
  signInRequired: KeyRound,
  storage: HardDrive,
};

/** The cause (`title`) and the next step (`message`) that a player sees for any error. */
export const describeFailure = (error: unknown, t: TFunction) => {
  const { kind } = toFailure(error);
  return {
    icon: failureIcons[kind] ?? CloudAlert,
    title: t(`common.failures.${kind}.title`),
    message: t(`common.failures.${kind}.message`),
  };
};
