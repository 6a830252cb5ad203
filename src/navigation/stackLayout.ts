import type { NativeStackNavigatorProps } from '@react-navigation/native-stack';

/** Phones draw a stack natively. */
export const stackLayout: NativeStackNavigatorProps['layout'] = undefined;
