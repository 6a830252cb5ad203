import { askPhone } from '../../preview/phone/link';
import type { ShareText } from '../services/ports';

export const share: ShareText = text => askPhone('share', text);
