import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { startStandIn } from '../stand-in/startStandIn';

const DEFAULT_PORT = 5173;

const assertCapturesExist = () => {
  const directory = process.env.BUYPHASE_CAPTURES;
  if (!directory || !existsSync(path.join(directory, 'publisher'))) {
    throw new Error(
      `--replay needs BUYPHASE_CAPTURES to name a directory that contains publisher/ and catalogue/; it is ${directory ? `"${directory}"` : 'not set'}`,
    );
  }
};

const startPreview = async () => {
  const { values } = parseArgs({ options: { replay: { type: 'boolean' } } });
  if (values.replay) {
    assertCapturesExist();
  }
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
