import { phoneStorage } from '../../preview/phone/memory';
import type { KeyValueStore } from '../services/ports';

export const keyValues: KeyValueStore = phoneStorage;
