import type {
  CallHandler,
  ExecutionContext,
  NestInterceptor,
} from '@nestjs/common';
import type { Response } from 'express';
import { of } from 'rxjs';
import type { StandInState } from '../state/StandInState';
import { registerCapturedShapes } from './capturedShapes';
import { listCaptures, readCapture } from './captures';
import { REPLAY_ROUTES, type ReplayContext } from './replayRoutes';

/** Answers with a capture in place of the controller. Guards run first, so tokens and headers are still checked. */
export class ReplayInterceptor implements NestInterceptor {
  private readonly catalogueCaptures = listCaptures('catalogue');

  constructor(private readonly state: StandInState) {
    registerCapturedShapes();
  }

  intercept(context: ExecutionContext, next: CallHandler) {
    const http = context.switchToHttp();
    const request = http.getRequest<ReplayContext['request']>();
    const { account } = http.getResponse<Response>().locals;

    const catalogueCapture = request.path.replace('/v1/', 'catalogue/');
    if (this.catalogueCaptures.includes(catalogueCapture)) {
      return of(this.readCatalogueCapture(catalogueCapture));
    }
    const [, createReply] =
      REPLAY_ROUTES.find(([pattern]) => pattern.test(request.path)) ?? [];
    return account && createReply
      ? of(createReply({ request, account, state: this.state }))
      : next.handle();
  }

  private readCatalogueCapture(name: string) {
    const capture = readCapture<{ data: object }>(name);
    return name === 'catalogue/version'
      ? {
          ...capture,
          data: {
            ...capture.data,
            riotClientVersion: this.state.getClientVersion(),
          },
        }
      : capture;
  }
}
