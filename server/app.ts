import { PROBE_PATH } from '../contract/probe';
import type { Context } from './context';
import { feedbackRoutes } from './feedback/routes';
import { healthRoutes } from './health/routes';
import { helpRoutes } from './help/routes';
import { type App, createApp } from './http/createApp';
import { outageRoutes } from './outages/routes';
import { createStatusBoard } from './outages/statusBoard';
import { answerProbe } from './probe/route';

/** The whole API, not yet listening. */
export async function buildApp(context: Context): Promise<App> {
  const statusBoard = await createStatusBoard(context);
  const app = await createApp(context, {
    [PROBE_PATH]: answerProbe,
    '/status/outage': statusBoard.answer,
  });

  healthRoutes(app, context);
  outageRoutes(app, context, statusBoard);
  feedbackRoutes(app, context);
  await helpRoutes(app, context);
  return app;
}
