import { askPhone } from '../../preview/phone/link';
import type { Clipboard } from '../services/ports';

export const clipboard: Clipboard = { copy: text => askPhone('copy', text) };
