import type { ErrorAnswer } from '@train-times/core/api/common';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { DatabaseUnavailableError } from '../database/connect.ts';
import { FeedUnavailable } from '../feeds/feed-unavailable.ts';

const STATUS_BY_CODE = {
  malformed: 400,
  unauthenticated: 401,
  not_found: 404,
  unknown_station: 404,
  unknown_service: 404,
  unknown_incident: 404,
  unknown_follow: 404,
  too_many_follows: 409,
  too_large: 413,
  purchase_refused: 422,
  too_fast: 429,
  internal: 500,
  push_not_configured: 501,
  unavailable: 503,
};

export type ErrorCode = keyof typeof STATUS_BY_CODE;

/** A refusal whose message is meant for the caller. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly answer: ErrorAnswer;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
    this.statusCode = STATUS_BY_CODE[code];
    this.answer = { error: { code, message } };
  }
}

const tooLarge = () => new ApiError('too_large', 'The request is too large.');

function toApiError(error: Error & Partial<FastifyError>): ApiError {
  const { statusCode = 500, message } = error;
  if (error instanceof ApiError) return error;
  if (error instanceof FeedUnavailable) return new ApiError('unavailable', `Live data is unavailable: ${message}.`);
  if (error instanceof DatabaseUnavailableError) return new ApiError('unavailable', 'The database is unavailable.');
  if (statusCode === 413) return tooLarge();
  return statusCode < 500 ? new ApiError('malformed', message) : new ApiError('internal', 'The server went wrong.');
}

export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, answer } = toApiError(error);
  if (statusCode === 500) request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  void reply.code(statusCode).header('cache-control', 'no-store').send(answer);
}

/** Answers what Node's HTTP parser refuses before there is a request to route. */
export function sendConnectionError(error: ConnectionError, socket: Socket): void {
  const { statusCode, answer } =
    error.code === 'HPE_HEADER_OVERFLOW' ? tooLarge() : new ApiError('malformed', 'The request could not be read.');
  const body = JSON.stringify(answer);
  const head = [
    `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]!}`,
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
    'Connection: close',
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroySoon();
}
