export interface BrandColors {
  /** Fills and icons. */
  primary: string;
  /** The primary as text: at least 4.5:1 on the page, cards and tint. */
  primaryText: string;
  /** Text on a primary fill. */
  onPrimary: string;
  tint: string;
}

export interface ServerAddresses {
  serverUrl: string;
  /** The probe host by name. `{random}` becomes a fresh label, against DNS caches. */
  probeUrl: string;
  /** The probe host by IP address. */
  probeAddressUrl: string;
}

export interface Provider extends ServerAddresses {
  name: string;
  appName: string;
  logoSvg: string;
  colors: { light: BrandColors; dark: BrandColors };
  hotline: { number: string; hours: string };
  /** ISO 3166 code, for phone numbers typed in local form. */
  country: string;
}
