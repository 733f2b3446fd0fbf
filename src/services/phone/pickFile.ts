import { readFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
} from '@react-native-documents/picker';
import type { Device } from '../device/types';

const readPickedFile = async (uri: string) => {
  try {
    // `readFile` takes Android's content URI as is, but does not decode iOS's file URL.
    return await readFile(
      uri.startsWith('file:') ? decodeURIComponent(uri) : uri,
      'utf8',
    );
  } finally {
    await releaseSecureAccess([uri]);
  }
};

export const pickFile: Device['pickFile'] = async () => {
  try {
    // Mode `open` reads in place, leaving no copy. There is no type filter
    // because Android providers report JSON under several MIME types.
    const [{ uri, size }] = await pick({ mode: 'open' });
    // `size` is null when the provider does not report one.
    return { sizeBytes: size ?? 0, readText: () => readPickedFile(uri) };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
};
