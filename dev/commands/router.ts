import { json, Router } from 'express';
import type { Commands } from './commands';

/** Serves each command at `POST /commands/<name>`. */
export function createCommandRouter(commands: Commands): Router {
  const router = Router();
  for (const [name, command] of Object.entries(commands)) {
    router.post(`/commands/${name}`, json(), async (request, response) => {
      try {
        response.json({ result: await (command as (argument: unknown) => unknown)(request.body) });
      } catch (error) {
        response.status(500).json({ error: String(error) });
      }
    });
  }
  return router;
}
