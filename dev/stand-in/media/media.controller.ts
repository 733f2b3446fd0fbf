import {
  Controller,
  Get,
  Header,
  NotFoundException,
  Param,
  Res,
  StreamableFile,
} from '@nestjs/common';
import { renderAsync } from '@resvg/resvg-js';
import type { Response } from 'express';
import { getOrCreate } from '../utils/collections';
import { drawPicture } from './pictures';

const renderPicture = async (segments: string[]) => {
  const svg = drawPicture(segments);
  if (!svg) {
    throw new NotFoundException();
  }
  // No picture has text, and loading the system's fonts is slow.
  const image = await renderAsync(svg, { font: { loadSystemFonts: false } });
  return image.asPng();
};

@Controller({ host: ['media.valorant-api.com', 'static.lolesports.com'] })
export class PictureController {
  private readonly pngCache = new Map<string, Promise<Buffer>>();

  @Get('*segments')
  @Header('Cache-Control', 'public, max-age=31536000, immutable')
  async getPicture(@Param('segments') segments: string[]) {
    const png = await getOrCreate(this.pngCache, segments.join('/'), () =>
      renderPicture(segments),
    );
    return new StreamableFile(png, { type: 'image/png' });
  }
}

@Controller({ host: 'valorant.dyn.riotcdn.net' })
export class ClipController {
  @Get('x/videos/:release/:fileName')
  getClip(@Res() response: Response) {
    response.sendFile('art/clip.mp4', { root: __dirname, maxAge: '1y' });
  }
}
