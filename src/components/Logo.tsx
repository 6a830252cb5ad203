import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { provider } from '../config/provider';

export function Logo({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <SvgXml xml={provider.logoSvg} width={size} height={size} />
    </View>
  );
}
