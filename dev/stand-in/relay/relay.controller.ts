import {
  Body,
  Controller,
  Get,
  Header,
  HttpCode,
  Inject,
  Param,
  Post,
  Req,
} from '@nestjs/common';
import type { Request } from 'express';
import { parseCookieHeader } from '../auth/cookies';
import { readBearerToken, readClaims } from '../auth/tokens';
import type { ReplyEnvelope, RequestEnvelope } from '../client/envelope';
import { API_HOSTS } from '../game/hosts';
import { findLoginByPuuid, StandInState } from '../state/StandInState';
import { matchesFilter, takeStagedResult } from './faults';
import { forwardRequest } from './forwardRequest';
import type { RecordedRequest } from './types';

const createRecord = (envelope: RequestEnvelope): RecordedRequest => {
  const { host, pathname } = new URL(envelope.url);
  const token =
    readBearerToken(envelope.headers.authorization) ??
    parseCookieHeader(envelope.headers.cookie).ssid;
  const login = findLoginByPuuid(readClaims(token)?.sub);
  return {
    ...envelope,
    host,
    path: pathname,
    username: login?.username ?? null,
    status: 0,
    receivedAt: Date.now(),
    respondedAt: null,
  };
};

/** The server side of `createStandInTransport`: records each request and applies the staged faults. */
@Controller('relay')
export class RelayController {
  constructor(@Inject(StandInState) private readonly state: StandInState) {}

  @Post()
  @HttpCode(200)
  async relayRequest(
    @Body() envelopeJson: string,
    @Req() { socket }: Request,
  ): Promise<ReplyEnvelope> {
    const record = createRecord(JSON.parse(envelopeJson));
    this.state.requests.push(record);

    const isReachable =
      record.url.startsWith('https://') && API_HOSTS.has(record.host);
    const result = isReachable
      ? (takeStagedResult(this.state, record) ??
        (await forwardRequest(record, socket.localPort)))
      : 'networkError';
    if (typeof result === 'object') {
      record.status = result.status;
      result.headers.date = new Date(this.state.getTime()).toUTCString();
    }

    const hold = this.state.holds.find(filter => matchesFilter(record, filter));
    if (hold) {
      hold.requests.push(record);
    } else if (result !== 'timeout') {
      record.respondedAt = Date.now() + this.state.latencyMs;
    }
    return { result, delayMs: this.state.latencyMs, holdId: hold?.id ?? null };
  }

  @Get('holds/:holdId')
  @Header('Cache-Control', 'no-store')
  getHold(@Param('holdId') holdId: string) {
    return { isHeld: this.state.holds.some(({ id }) => id === holdId) };
  }
}
