import type { Provider } from '../config/types';
import { createAccount } from './account/account';
import { createAnalysis } from './analysis/analysis';
import { createApi } from './api/api';
import { createAppPermissions } from './appPermissions';
import { createFixes } from './fixes/fixes';
import { createHelp } from './help/help';
import { createLandline } from './landline/landline';
import type { Device } from './ports';
import { openThemeChoice } from './preferences';
import { createRouterAccess } from './router/access';
import { openStorage } from './storage/storage';
import { runOnEveryContact } from './sync';
import { createWizard } from './wizard/wizard';

export type Services = Awaited<ReturnType<typeof createServices>>;

export async function createServices(device: Device, provider: Provider) {
  const storage = await openStorage(device);
  const api = createApi(device.send, provider.serverUrl);
  const router = createRouterAccess(device, storage);
  const permissions = createAppPermissions(device.permissions, storage);
  const core = { device, storage, api, router, permissions };
  const analysis = createAnalysis({ ...core, addresses: provider });
  const fixes = createFixes({ ...core, analysis });
  const account = createAccount({ ...core, postcode: analysis.postcode });
  const landline = createLandline({ ...core, account, analysis });
  const help = createHelp(core);

  return {
    ...core,
    provider,
    analysis,
    fixes,
    help,
    account,
    landline,
    wizard: createWizard(core),
    theme: openThemeChoice(storage),
    /** Starts the background work, and returns the way to stop it. */
    keepInSync: () =>
      runOnEveryContact(device, [fixes.resume, help.flush, help.refresh, account.refresh, landline.sync]),
  };
}
