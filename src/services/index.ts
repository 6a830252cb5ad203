import type { Provider } from '../config/types';
import { createAccount } from './account/account';
import { createAnalysis } from './analysis/analysis';
import { createApi } from './api/api';
import { createAppPermissions } from './appPermissions';
import { createFixes } from './fixes/fixes';
import { createHelp } from './help/help';
import { createLandline } from './landline/landline';
import { createMeasurements } from './optimize/measurements';
import type { Device } from './ports';
import { openThemeChoice } from './preferences';
import { createPromotions } from './promotions/promotions';
import { createRouterAccess } from './router/access';
import { createShares } from './share/shares';
import { openStorage } from './storage/storage';
import { createSupport } from './support/support';
import { runOnEveryContact } from './sync';
import { createWifiSettings } from './wifiSettings/wifiSettings';
import { createWizard } from './wizard/wizard';

export type Services = Awaited<ReturnType<typeof createServices>>;

export async function createServices(device: Device, provider: Provider) {
  const storage = await openStorage(device);
  const api = createApi(device.send, provider.serverUrl);
  const router = createRouterAccess(device, storage);
  const permissions = createAppPermissions(device.permissions, storage);
  const core = { device, provider, storage, api, router, permissions };
  const analysis = createAnalysis({ ...core, addresses: provider });
  const fixes = createFixes({ ...core, analysis });
  const account = createAccount({ ...core, postcode: analysis.postcode });
  const services = {
    ...core,
    analysis,
    fixes,
    account,
    help: createHelp(core),
    landline: createLandline({ ...core, account, analysis }),
    wizard: createWizard(core),
    support: createSupport({ ...core, account, fixes }),
    wifiSettings: createWifiSettings(core),
    shares: createShares(core),
    measurements: createMeasurements(core),
    promotions: createPromotions(core),
    theme: openThemeChoice(storage),
  };

  /** Starts the background work, and returns the way to stop it. */
  function keepInSync() {
    const stops = [
      services.support.keepConnected(),
      runOnEveryContact(device, [
        storage.checkAll,
        fixes.resume,
        account.refresh,
        services.help.flush,
        services.help.refresh,
        services.landline.sync,
        services.wifiSettings.sync,
        services.shares.sync,
        services.promotions.refresh,
      ]),
    ];
    return () => stops.forEach(stop => stop());
  }

  return { ...services, keepInSync };
}
