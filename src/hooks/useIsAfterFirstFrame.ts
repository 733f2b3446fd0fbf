import { useEffect, useState } from 'react';

/** False until the calling component has been drawn once. */
export const useIsAfterFirstFrame = () => {
  const [isAfterFirstFrame, setIsAfterFirstFrame] = useState(false);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsAfterFirstFrame(true));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return isAfterFirstFrame;
};
