import type { FastifyError, FastifyReply, FastifyRequest, FastifyServerOptions } from 'fastify';
import type { Config } from '../config';

export interface LogStream {
  write(line: string): void;
}

export function loggerOptions({ LOG_LEVEL }: Config, stream: LogStream): FastifyServerOptions['logger'] {
  return {
    level: LOG_LEVEL,
    stream,
    serializers: {
      // A database's message can quote the row that it refused, so only the code and the frames are kept.
      err: ({ constructor, code, stack = '' }: FastifyError) => ({
        type: constructor.name,
        message: code ?? '',
        stack: stack.match(/^ {4}at .*$/gm)?.join('\n') ?? '',
      }),
    },
  };
}

/** Names the route, never the URL, the headers or the body. */
export async function logRequest(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const { method, routeOptions, ip, person } = request;
  const { statusCode: status, elapsedTime } = reply;
  request.log.info(
    { method, route: routeOptions.url, status, ms: Math.round(elapsedTime), ip, person: person?.id },
    'request',
  );
}
