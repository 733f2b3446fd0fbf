import {
  Catch,
  NotFoundException,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { Response } from 'express';
import { createNotFoundError } from './errors';

/** Answers unknown and retired routes in the publisher's error format. */
@Catch(NotFoundException)
export class NotFoundFilter implements ExceptionFilter {
  catch(_exception: NotFoundException, host: ArgumentsHost) {
    host
      .switchToHttp()
      .getResponse<Response>()
      .status(404)
      .json(createNotFoundError().getResponse());
  }
}
