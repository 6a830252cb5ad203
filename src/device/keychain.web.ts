import { phoneKeychain } from '../../preview/phone/memory';
import type { Keychain } from '../services/ports';

export const keychain: Keychain = phoneKeychain;
