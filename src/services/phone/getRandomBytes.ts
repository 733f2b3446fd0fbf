import 'react-native-get-random-values';

// The import above installs this global.
declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };

export const getRandomBytes = (byteCount: number) =>
  crypto.getRandomValues(new Uint8Array(byteCount));
