import { request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import type { Reply, RequestEnvelope } from '../client/envelope';

/** Marks a request as the app's own, as opposed to a web view's. */
export const RELAY_HEADER = 'x-stand-in-relay';

const REPLY_HEADER_NAMES = ['content-type', 'location', 'set-cookie'];

/** Sends the request in `envelope` to this server's own loopback `port`, with its real host in the Host header. */
export const forwardRequest = async (
  { method, url, headers, body }: RequestEnvelope,
  port?: number,
): Promise<Reply> => {
  const { host, pathname, search } = new URL(url);
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    request(
      {
        host: '127.0.0.1',
        port,
        method,
        path: pathname + search,
        headers: { ...headers, host, [RELAY_HEADER]: 'true' },
      },
      resolve,
    )
      .on('error', reject)
      .end(method === 'GET' ? undefined : body);
  });

  return {
    status: response.statusCode ?? 500,
    headers: Object.fromEntries(
      Object.entries(response.headersDistinct)
        .filter(([name]) => REPLY_HEADER_NAMES.includes(name))
        .map(([name, values = []]) => [name, values.join(', ')]),
    ),
    body: await text(response),
  };
};
