export interface WifiLink {
  /** IPv4 address and mask. */
  address: string;
  subnetMask: string | null;
  /** iOS gives apps neither signal nor frequency. */
  signalDbm: number | null;
  frequencyMhz: number | null;
}

export interface NetworkState {
  wifi: WifiLink | null;
  /** Android then resolves names over mobile data, even for WiFi-only requests. */
  namesResolveOverMobile: boolean;
}

export interface AnnouncedRouter {
  /** An IP address. */
  host: string;
  port: number;
}

export interface Network {
  read(): Promise<NetworkState>;
  /** Never prompts. Null when off WiFi or not permitted. */
  readWifiName(): Promise<string | null>;
  /** Fires when the connection changes. Returns the way to stop listening. */
  onChange(listener: () => void): () => void;
  /**
   * Runs `work` with the whole app, name look-ups included, bound to WiFi.
   * Null when binding fails or takes over half a second.
   */
  whileBoundToWifi<T>(work: () => Promise<T>): Promise<T | null>;
  /** Reports `_tr064._tcp` announcements until the signal aborts. */
  browseRouters(
    onFound: (router: AnnouncedRouter) => void,
    signal: AbortSignal,
  ): void;
}
