import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { useRef, useState } from 'react';
import { flushSync } from 'react-dom';

const clearPhoneStorage = async () => {
  localStorage.clear();
  // A page receives no `storage` event for its own changes.
  window.dispatchEvent(new Event('storage'));
  const databases = await indexedDB.databases();
  await Promise.all(
    databases.map(({ name = '' }) => createAsyncStorage(name).clear()),
  );
};

const createLaunch = (link?: string) => {
  const url = new URL(window.location.href);
  if (link) {
    url.searchParams.set('link', link);
  }
  return { id: crypto.randomUUID(), url: url.href };
};

/** The simulated phone. Each launch is a new frame; `launch` is null while the storage is wiped. */
export const usePhone = () => {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [width, setWidth] = useState(390);
  const [launch, setLaunch] = useState<ReturnType<typeof createLaunch> | null>(
    createLaunch,
  );
  const [isAppOpen, setIsAppOpen] = useState(true);

  const getSystem = () => {
    const system = frameRef.current?.contentWindow?.phoneSystem;
    if (!system) {
      throw new Error('The app has not loaded yet');
    }
    return system;
  };

  const launchApp = (link?: string) => {
    setLaunch(createLaunch(link));
    setIsAppOpen(true);
  };

  return {
    frameRef,
    width,
    launch,
    isAppOpen,
    setWidth,
    getSystem,
    restartApp: () => launchApp(),

    toggleApp: () => {
      getSystem()[isAppOpen ? 'closeApp' : 'openApp']();
      setIsAppOpen(!isAppOpen);
    },

    openLink: (link: string) =>
      isAppOpen ? getSystem().openLink(link) : launchApp(link),

    wipeStorage: async () => {
      // The frame goes first, so that the app cannot write during the wipe.
      flushSync(() => setLaunch(null));
      await clearPhoneStorage();
      launchApp();
    },
  };
};

export type Phone = ReturnType<typeof usePhone>;
