import { type AxiosAdapter, AxiosError } from 'axios';

export const AIRPLANE_MODE_STORAGE_KEY = 'airplaneMode';

declare global {
  interface Navigator {
    /** Only Chromium has it. netinfo listens to it instead of the window where it exists. */
    connection?: EventTarget;
  }
}

const isAirplaneModeOn = () =>
  localStorage.getItem(AIRPLANE_MODE_STORAGE_KEY) === 'true';

/** Makes `navigator.onLine`, which netinfo reads, false in airplane mode. */
export const overrideOnlineStatus = () =>
  Object.defineProperty(navigator, 'onLine', {
    get: () =>
      !isAirplaneModeOn() &&
      Reflect.get(Navigator.prototype, 'onLine', navigator),
  });

export const setAirplaneMode = (isOn: boolean) => {
  localStorage.setItem(AIRPLANE_MODE_STORAGE_KEY, String(isOn));
  navigator.connection?.dispatchEvent(new Event('change'));
  window.dispatchEvent(new Event(isOn ? 'offline' : 'online'));
};

export const blockInAirplaneMode =
  (transport: AxiosAdapter): AxiosAdapter =>
  async config => {
    if (isAirplaneModeOn()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return transport(config);
  };
