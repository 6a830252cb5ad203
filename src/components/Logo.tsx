import { memo } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { provider } from '../config/provider';

export const Logo = memo(({ size }: { size: number }) => (
  <View aria-hidden>
    <SvgXml xml={provider.logoSvg} width={size} height={size} />
  </View>
));
