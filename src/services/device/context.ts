import { createRequiredContext } from '../../utils/createRequiredContext';
import type { Device } from './types';

export const [DeviceContext, useDevice] =
  createRequiredContext<Device>('DeviceContext');
