export interface WifiCredentials {
  ssid: string;
  /** Empty for an open network. */
  key: string;
  /** `wpa` is WPA2, alone or mixed with WPA3. */
  security: 'open' | 'wep' | 'wpa' | 'wpa3';
  hidden: boolean;
}

/** `accepted` does not mean that the phone is on the network. */
export type JoinAnswer = 'accepted' | 'declined' | 'failed' | 'no_prompt';

/** Shows the system's prompt to save a network for all apps. Never rejects. */
export type PromptToJoin = (network: WifiCredentials) => Promise<JoinAnswer>;
