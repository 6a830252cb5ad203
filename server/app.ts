import { PROBE_PATH } from '../contract/probe';
import { accountRoutes } from './accounts/routes';
import { deskCaseRoutes } from './cases/deskRoutes';
import { caseRoutes } from './cases/routes';
import { caseSocketRoutes } from './caseSockets/routes';
import type { Context } from './context';
import { contractRoutes } from './contracts/routes';
import { feedbackRoutes } from './feedback/routes';
import { healthRoutes } from './health/routes';
import { helpRoutes } from './help/routes';
import { type App, createApp } from './http/createApp';
import { landlineRoutes } from './landline/routes';
import { openApiRoutes } from './openapi/routes';
import { outageRoutes } from './outages/routes';
import { createStatusBoard, OUTAGE_STATUS_PATH } from './outages/statusBoard';
import { passkeyRoutes } from './passkeys/routes';
import { answerProbe } from './probe/route';
import { promotionRoutes } from './promotions/routes';
import { signInRoutes } from './signIn/routes';
import { speedTestRoutes } from './speedTest/routes';

/** The whole API, not yet listening. */
export async function buildApp(context: Context): Promise<App> {
  const statusBoard = await createStatusBoard(context);
  const app = await createApp(context, {
    [PROBE_PATH]: answerProbe,
    [OUTAGE_STATUS_PATH]: statusBoard.answer,
  });

  await openApiRoutes(app);
  healthRoutes(app, context);
  outageRoutes(app, context, statusBoard);
  feedbackRoutes(app, context);
  signInRoutes(app, context);
  accountRoutes(app, context);
  contractRoutes(app, context);
  landlineRoutes(app, context);
  passkeyRoutes(app, context);
  caseRoutes(app, context);
  deskCaseRoutes(app, context);
  speedTestRoutes(app, context);
  await helpRoutes(app, context);
  await promotionRoutes(app, context);
  await caseSocketRoutes(app, context);
  return app;
}
