import type { Services } from '.';

/**
 * Removes what the phone knows of the customer and their home, except the
 * sign-in. It changes nothing on the router or the server. After a failure it
 * can be run again.
 */
export async function clearLocalData(services: Services) {
  const { account, analysis, router, storage } = services;
  // These go first, since their work under way would save the router again.
  await services.landline.clear();
  await services.wifiSettings.clear();
  await services.shares.clear();
  await router.forget();

  await services.support.clear();
  await services.measurements.clear();
  await services.fixes.clear();
  await analysis.clear();
  // The outage check still needs the linked contract's postcode.
  await analysis.postcode.set(account.current.get()?.postcode ?? null);
  await services.help.clearCache();
  await services.promotions.clearCache();

  // A damaged store no longer names its keychain entries.
  await account.removeOtherSecrets();
  await storage.removeDamaged();
}

/** Also removes the landline's numbers and code, which belong to the account. */
export async function signOut({ account, landline }: Services) {
  await account.signOut();
  await landline.clear();
}
