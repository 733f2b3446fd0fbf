import {
  CachesDirectoryPath,
  copyFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
} from '@react-native-documents/picker';
import { ignoreError } from '../../utils/promises';
import type { Device } from '../device/types';
import { readTextFile } from './textFiles';

const COPY_PATH = `${CachesDirectoryPath}/picked-file`;

// `unlink` rejects when there is no file.
const deleteCopy = () => unlink(COPY_PATH).catch(ignoreError);

/** Reads a temporary copy, because an Android provider's stream may not be seekable. */
const readPickedFile = async (uri: string) => {
  try {
    await deleteCopy();
    // `copyFile` takes Android's content URI as is, but does not decode iOS's file URL.
    await copyFile(
      uri.startsWith('file:') ? decodeURIComponent(uri) : uri,
      COPY_PATH,
    );
    return await readTextFile(COPY_PATH);
  } finally {
    await deleteCopy();
    await releaseSecureAccess([uri]);
  }
};

export const pickFile: Device['pickFile'] = async () => {
  try {
    // Mode `open` copies nothing before the size check. There is no type filter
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
