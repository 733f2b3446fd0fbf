import type { NextFunction, Request, Response } from 'express';

/** Turns `/hosts/<host>/<path>` into a request for `<path>` on `<host>`, so that controllers route by host. */
export const rewriteHost = (
  request: Request,
  _response: Response,
  next: NextFunction,
) => {
  const [, host, path] = /^\/hosts\/([^/]+)(\/.*)$/.exec(request.url) ?? [];
  if (host && path) {
    request.headers.host = host;
    request.url = path;
  }
  next();
};
