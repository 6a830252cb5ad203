import { Image } from 'react-native';
import { useWebContent } from '../../preview/phone/useWebContent';
import { isHttps } from './isHttps';
import type { RemoteImageProps } from './viewProps';

function Picture({ url, style, fallback }: RemoteImageProps) {
  const { body } = useWebContent(url);
  return body ? (
    <Image
      aria-hidden
      source={{ uri: `data:image/svg+xml,${encodeURIComponent(body)}` }}
      style={style}
    />
  ) : (
    fallback
  );
}

/** Shows the simulator's stand-in for the picture. */
export const RemoteImage = (props: RemoteImageProps) =>
  isHttps(props.url) ? <Picture {...props} /> : props.fallback;
