import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { AppModule } from './app.module';
import { NotFoundFilter } from './game/notFound.filter';
import { rewriteHost } from './relay/rewriteHost';
import { ReplayInterceptor } from './replay/replay.interceptor';
import { StandInState } from './state/StandInState';

const startServer = async () => {
  const app = await NestFactory.create<NestExpressApplication>(AppModule, {
    cors: true,
    logger: ['error', 'warn'],
  });
  app.disable('etag');
  app.use(rewriteHost);
  app.useBodyParser('text', { limit: '20mb' });
  app.useGlobalFilters(new NotFoundFilter());
  if (process.argv.includes('--replay')) {
    app.useGlobalInterceptors(new ReplayInterceptor(app.get(StandInState)));
  }
  // Closing an idle connection races with a client that is about to reuse it.
  app.getHttpServer().keepAliveTimeout = 0;
  await app.listen(Number(process.env.STAND_IN_PORT ?? 0), '127.0.0.1');

  const url = await app.getUrl();
  if (process.send) {
    process.send(url);
  } else {
    console.log(`Stand-in: ${url}`);
  }
};

process.once('disconnect', () => process.exit());
void startServer();
