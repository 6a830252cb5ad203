import type { ReactElement } from 'react';
import type { ImageStyle, StyleProp } from 'react-native';

/** For `InAppBrowser`, which fills its parent. */
export interface InAppBrowserProps {
  url: string;
  renderLoading(): ReactElement;
  /** `retry` is missing when the address is not https, as trying cannot help. */
  renderError(retry?: () => void): ReactElement;
}

/** For `RemoteImage`, which is decoration: screen readers skip it. */
export interface RemoteImageProps {
  url: string;
  /** Gives the size. The picture covers it. */
  style: StyleProp<ImageStyle>;
  /** Takes its place when the address is not https or the picture fails. */
  fallback: ReactElement;
}
