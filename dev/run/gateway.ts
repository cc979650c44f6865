import { once } from 'node:events';
import { Agent, type IncomingMessage, request as send } from 'node:http';
import { buffer } from 'node:stream/consumers';
import express, { type RequestHandler } from 'express';
import { FUNCTIONS_PATH, HOST, STACK_PATH, type StackInfo } from '../stack';
import { functionsUrl } from './emulators';

const BAD_GATEWAY = 502;

interface Gateway {
  url: string;
  stop(): void;
}

/**
 * Passes each function its requests one at a time, and whole even if the caller has left. The
 * emulator would start a new process, and load the packs again, for each that overlaps another.
 */
function queuedProxy(target: string): RequestHandler {
  const queues = new Map<string, Agent>();
  return async (request, response) => {
    const { path, url, method, headers } = request;
    if (!queues.has(path)) queues.set(path, new Agent({ maxSockets: 1 }));
    try {
      const body = await buffer(request);
      const call = send(target + url, { method, headers, agent: queues.get(path) }).end(body);
      const [answer]: IncomingMessage[] = await once(call, 'response');
      const answerBody = await buffer(answer);
      response.writeHead(answer.statusCode ?? BAD_GATEWAY, answer.headers).end(answerBody);
    } catch {
      response.sendStatus(BAD_GATEWAY);
    }
  };
}

/** One address for the page and the functions, which therefore need no CORS of their own. */
export async function startGateway(
  port: number,
  info: StackInfo,
  page: RequestHandler,
): Promise<Gateway> {
  const app = express();
  app.get(STACK_PATH, (_request, response) => void response.json(info));
  if (info.emulators) app.use(FUNCTIONS_PATH, queuedProxy(functionsUrl(info.emulators)));
  app.use(page);

  const server = app.listen(port, HOST);
  await once(server, 'listening');
  return {
    url: `http://${HOST}:${port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
