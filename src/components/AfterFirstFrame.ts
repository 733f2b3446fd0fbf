import type { PropsWithChildren } from 'react';
import { useIsAfterFirstFrame } from '../hooks/useIsAfterFirstFrame';

/** Keeps the rendering, the modules and the storage reads of `children` out of the first frame. */
export const AfterFirstFrame = ({ children }: PropsWithChildren) =>
  useIsAfterFirstFrame() ? children : null;
