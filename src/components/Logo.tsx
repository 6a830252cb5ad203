import { memo } from 'react';
import { View } from 'react-native';
import { parse, SvgAst } from 'react-native-svg';
import { provider } from '../config/provider';

const drawing = parse(provider.logoSvg);

export const Logo = memo(({ size }: { size: number }) => (
  <View aria-hidden>
    <SvgAst ast={drawing} override={{ width: size, height: size }} />
  </View>
));
