import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../device/types';
import { writeTextFile } from './textFiles';

const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

/**
 * Deletes the previous shared file and returns the path for the next one. On
 * Android the receiving app may read a file after the sheet has resolved, so a
 * file cannot be deleted at the end of its own share.
 */
const prepareSharePath = async (fileName: string) => {
  if (await exists(SHARE_DIRECTORY)) {
    await unlink(SHARE_DIRECTORY);
  }
  await mkdir(SHARE_DIRECTORY);
  return `${SHARE_DIRECTORY}/${fileName}`;
};

const openShareSheet = async (path: string, mimeType: string) => {
  const { success } = await Share.open({
    url: `file://${path.split('/').map(encodeURIComponent).join('/')}`,
    type: mimeType,
    failOnCancel: false,
  });
  return success;
};

export const sharing: Sharing = {
  shareViewAsPng: async (view, fileName) => {
    const path = await prepareSharePath(fileName);
    await moveFile(await captureRef(view, { format: 'png' }), path);
    return openShareSheet(path, 'image/png');
  },
  shareJsonFile: async (json, fileName) => {
    const path = await prepareSharePath(fileName);
    await writeTextFile(path, json);
    return openShareSheet(path, 'application/json');
  },
};
