import { serveProductionPreview } from '../../dev/tools/serveProductionPreview';

export default async () => {
  const preview = await serveProductionPreview();
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
};
