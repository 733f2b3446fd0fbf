import type { Links } from '../../../src/services/device/types';

const listeners = new Set<(link: string) => void>();

export const openLink = (link: string) =>
  listeners.forEach(listener => listener(link));

export const browserLinks: Links = {
  getInitialLink: async () =>
    new URLSearchParams(window.location.search).get('link'),
  subscribe: listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
