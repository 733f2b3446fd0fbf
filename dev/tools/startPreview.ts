import { parseArgs } from 'node:util';
import { startStandIn } from '../stand-in/startStandIn';

const DEFAULT_PORT = 5173;

const startPreview = async () => {
  const { values } = parseArgs({ options: { replay: { type: 'boolean' } } });
  const standIn = await startStandIn({ replay: values.replay });
  process.env.VITE_STAND_IN_URL = standIn.url;

  const { createServer } = await import('vite');
  const server = await createServer({
    server: {
      host: '127.0.0.1',
      port: Number(process.env.PORT ?? DEFAULT_PORT),
    },
  });
  await server.listen();

  console.log(`Buyphase preview: ${server.resolvedUrls?.local[0]}`);
  console.log(`Stand-in server:  ${standIn.url}`);
};

startPreview().catch(error => {
  console.error(error.message);
  process.exit(1);
});
