import { useState } from 'react';
import { Image } from 'react-native';
import { isHttps } from './isHttps';
import type { RemoteImageProps } from './viewProps';

export function RemoteImage({ url, style, fallback }: RemoteImageProps) {
  const [failedUrl, setFailedUrl] = useState<string>();
  return isHttps(url) && url !== failedUrl ? (
    <Image
      aria-hidden
      source={{ uri: url }}
      style={style}
      onError={() => setFailedUrl(url)}
    />
  ) : (
    fallback
  );
}
