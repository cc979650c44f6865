import { once } from 'node:events';
import express, { type RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { FUNCTIONS_PATH, HOST, STACK_PATH, type StackInfo } from '../stack';
import { functionsUrl } from './emulators';

export interface Gateway {
  url: string;
  stop(): void;
}

/** One address for the page and the functions, which therefore need no CORS of their own. */
export async function startGateway(
  port: number,
  info: StackInfo,
  page: RequestHandler,
): Promise<Gateway> {
  const app = express();
  app.get(STACK_PATH, (_request, response) => void response.json(info));
  if (info.emulators) {
    app.use(FUNCTIONS_PATH, createProxyMiddleware({ target: functionsUrl(info.emulators) }));
  }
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
