/** Builds the preview for production and serves it on a free loopback port. */
export const serveProductionPreview = async () => {
  const { build, preview } = await import('vite');
  await build({ logLevel: 'warn' });
  const server = await preview({ preview: { host: '127.0.0.1', port: 0 } });
  const url = server.resolvedUrls?.local[0];
  if (!url) {
    throw new Error('The preview server has no local URL');
  }
  return { url, stop: () => server.close() };
};
