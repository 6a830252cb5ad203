import { askPhone } from '../../preview/phone/link';
import type { PromptToJoin } from '../services/ports/wifi';

export const promptToJoin: PromptToJoin = async network =>
  (await askPhone('promptToJoin', network)) ?? 'failed';
