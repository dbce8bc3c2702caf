import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import express, { type Router } from 'express';
import { build, createServer as createViteServer } from 'vite';
import { ROOT_DIRECTORY } from '../../scripts/bundleNodeEntry';
import { HOST } from './addresses';

/** `live` reloads on each edit, `built` serves a production build, `none` serves commands only. */
export type WebMode = 'live' | 'built' | 'none';

export type WebServerOptions = {
  /** A directory under dev/ with an index.html and a vite.config.ts. */
  site: 'app' | 'backoffice';
  webMode: WebMode;
  port: number;
  runDirectory: string;
  commandRouter: Router;
};

/** Serves a site with the dev commands on the same origin. Returns a stop function. */
export async function startWebServer(options: WebServerOptions): Promise<() => Promise<void>> {
  const app = express().use(options.commandRouter);
  const server = createServer(app);
  const config = {
    root: join(ROOT_DIRECTORY, 'dev', options.site),
    cacheDir: join(ROOT_DIRECTORY, '.cache', 'vite', options.site),
    logLevel: 'error' as const,
  };
  let stopVite = async (): Promise<void> => {};

  if (options.webMode === 'live') {
    const vite = await createViteServer({
      ...config,
      server: { middlewareMode: true, hmr: { server } },
    });
    app.use(vite.middlewares);
    stopVite = () => vite.close();
  } else if (options.webMode === 'built') {
    const outDir = join(options.runDirectory, options.site);
    await build({ ...config, build: { outDir, emptyOutDir: true, reportCompressedSize: false } });
    app.use(express.static(outDir));
  }

  await once(server.listen(options.port, HOST), 'listening');
  return async () => {
    await stopVite();
    server.close().closeAllConnections();
  };
}
