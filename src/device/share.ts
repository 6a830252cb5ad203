import Share from 'react-native-share';
import type { ShareText } from '../services/ports';

export const share: ShareText = async message => {
  await Share.open({ message, failOnCancel: false });
};
