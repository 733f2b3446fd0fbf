import type { Page } from '@playwright/test';

const GRID_SIZE = 18;

/** The largest difference, from 0 to 255, between the mean colors of matching cells of two PNG files. */
export const getPictureDifference = (page: Page, pictures: [Buffer, Buffer]) =>
  page.evaluate(
    async ({ encodedPictures, size }) => {
      const [first, second] = await Promise.all(
        encodedPictures.map(async base64 => {
          const response = await fetch(`data:image/png;base64,${base64}`);
          const bitmap = await createImageBitmap(await response.blob(), {
            resizeWidth: size,
            resizeHeight: size,
            resizeQuality: 'high',
          });
          const context = new OffscreenCanvas(size, size).getContext('2d');
          context.drawImage(bitmap, 0, 0);
          // The outer cells are skipped, since corners may be rounded on screen.
          return [...context.getImageData(1, 1, size - 2, size - 2).data];
        }),
      );
      return Math.max(
        ...first.map((value, index) => Math.abs(value - second[index])),
      );
    },
    {
      encodedPictures: pictures.map(png => png.toString('base64')),
      size: GRID_SIZE,
    },
  );
