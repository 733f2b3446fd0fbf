import { toBlob } from 'html-to-image';
import type { PickedFile, Sharing } from '../../../src/services/device/types';

const downloadFile = (blob: Blob, fileName: string) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  return true;
};

/** A download takes the place of the share sheet. */
export const browserSharing: Sharing = {
  shareViewAsPng: async ({ current: view }, fileName) => {
    const blob =
      view instanceof HTMLElement && (await toBlob(view, { pixelRatio: 3 }));
    if (!blob) {
      throw new Error(`The view for ${fileName} could not be captured`);
    }
    return downloadFile(blob, fileName);
  },
  shareJsonFile: async (json, fileName) =>
    downloadFile(new Blob([json], { type: 'application/json' }), fileName),
};

export const pickBrowserFile = () =>
  new Promise<PickedFile | null>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.item(0) ?? null;
      resolve(
        file && {
          sizeBytes: file.size,
          // A phone's UTF-8 read keeps the byte-order mark, which `file.text()` would strip.
          readText: async () =>
            new TextDecoder('utf-8', { ignoreBOM: true }).decode(
              await file.arrayBuffer(),
            ),
        },
      );
    });
    input.click();
  });
