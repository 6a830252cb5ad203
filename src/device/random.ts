import 'react-native-get-random-values';

declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

export const randomBytes = (length: number) =>
  crypto.getRandomValues(new Uint8Array(length));
