import { HttpException } from '@nestjs/common';

export const createGameError = (
  httpStatus: number,
  errorCode: string,
  message: string,
) => new HttpException({ httpStatus, errorCode, message }, httpStatus);

export const createNotFoundError = () =>
  createGameError(404, 'RESOURCE_NOT_FOUND', 'resource not found');
