import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { isHttps } from './isHttps';
import type { InAppBrowserProps } from './viewProps';

/** The library hands whatever misses its list to other apps, so all must match. */
const EVERY_ORIGIN = ['*'];

function Page({ url, renderLoading, renderError }: InAppBrowserProps) {
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');
  const fail = () => setState('failed');
  if (state === 'failed') {
    return renderError(() => setState('loading'));
  }
  return (
    <View style={styles.fill}>
      <WebView
        source={{ uri: url }}
        originWhitelist={EVERY_ORIGIN}
        onShouldStartLoadWithRequest={next => {
          const allowed = isHttps(next.url);
          // A refused redirect reports no error. Android omits `isTopFrame`.
          if (!allowed && state === 'loading' && next.isTopFrame !== false) {
            fail();
          }
          return allowed;
        }}
        // Android goes ahead unasked with a form, or after waiting 250 ms.
        onLoadStart={({ nativeEvent }) => isHttps(nativeEvent.url) || fail()}
        onLoad={() => setState(now => (now === 'loading' ? 'shown' : now))}
        onError={fail}
        onHttpError={fail}
        onRenderProcessGone={fail}
        onContentProcessDidTerminate={fail}
        javaScriptEnabled={false}
        thirdPartyCookiesEnabled={false}
        incognito
        mixedContentMode="never"
        setSupportMultipleWindows={false}
        allowsLinkPreview={false}
      />
      {state === 'loading' && (
        <View style={StyleSheet.absoluteFill}>{renderLoading()}</View>
      )}
    </View>
  );
}

export const InAppBrowser = (props: InAppBrowserProps) =>
  isHttps(props.url) ? (
    <Page key={props.url} {...props} />
  ) : (
    props.renderError()
  );

const styles = StyleSheet.create({ fill: { flex: 1 } });
