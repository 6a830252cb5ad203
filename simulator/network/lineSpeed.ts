export const DEFAULT_LINE_MBPS = 100;

const NEAR_ROUTER = { dbm: -52, mbps: 400 };
const HALVES_EVERY_DB = 5;

/** The slower of the line and the WiFi decides. */
export const downloadMbps = (lineMbps: number, signalDbm: number) =>
  Math.min(
    lineMbps,
    NEAR_ROUTER.mbps * 2 ** ((signalDbm - NEAR_ROUTER.dbm) / HALVES_EVERY_DB),
  );
