import selected from '../../config/example/provider.json';
import type { Provider } from './types';

export const provider: Provider = selected;
