import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../services/ports';

export const clipboard: Clipboard = {
  copy: async text => SystemClipboard.setString(text),
};
