import { Image, Linking, NativeModules, Text } from 'react-native';
import { act, create } from 'react-test-renderer';

const decide = jest.fn();
NativeModules.RNCWebViewModule = { shouldStartLoadWithLockIdentifier: decide };
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: 'NativeWebView',
}));
let mockSystem;
jest.mock('react-native-webview', () => ({
  get WebView() {
    return require(`react-native-webview/lib/WebView.${mockSystem}.js`).default;
  },
}));
const { InAppBrowser } = require('./InAppBrowser');
const { RemoteImage } = require('./RemoteImage');

const PAGE = 'https://www.provider.example/offer';
const NOT_HTTPS = [
  'http://www.provider.example/',
  'http://other.example/?https://www.provider.example/',
  'intent://scan#Intent;end',
  'file:///etc/hosts',
  'data:text/html,hello',
  'https:///',
];

let view;
const show = element =>
  act(() => {
    view = create(element);
  });
const shown = () =>
  view.root.findAllByType(Text).map(text => text.props.children);
const webViews = () => view.root.findAllByType('NativeWebView');
const fire = (name, nativeEvent) =>
  act(() => {
    webViews()[0].props[name]({
      nativeEvent,
      persist() {},
      isDefaultPrevented: () => false,
    });
  });
const browse = url =>
  show(
    <InAppBrowser
      url={url}
      renderLoading={() => <Text>loading</Text>}
      renderError={retry => <Text onPress={retry}>error</Text>}
    />,
  );
function mayGoTo(url) {
  fire('onShouldStartLoadWithRequest', { url, lockIdentifier: 1 });
  return decide.mock.lastCall[0];
}

describe.each(['android', 'ios'])('the browser on %s', os => {
  beforeEach(() => {
    mockSystem = os;
  });

  test('shows a page without scripts, lasting cookies or a bridge', () => {
    browse(PAGE);
    expect(shown()).toEqual(['loading']);
    fire('onLoadingFinish', { url: PAGE });
    expect(shown()).toEqual([]);
    expect(webViews()[0].props).toMatchObject({
      javaScriptEnabled: false,
      messagingEnabled: false,
      incognito: true,
    });
    expect(mayGoTo('https://shop.provider.example/')).toBe(true);
  });

  test.each(NOT_HTTPS)('neither opens nor passes on %s', url => {
    browse(url);
    expect([shown(), webViews()]).toEqual([['error'], []]);
    browse(PAGE);
    fire('onLoadingFinish', { url: PAGE });
    expect(mayGoTo(url)).toBe(false);
    expect(shown()).toEqual([]);
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  });

  test.each([
    ['onShouldStartLoadWithRequest', { url: NOT_HTTPS[0], lockIdentifier: 1 }],
    ['onLoadingStart', { url: NOT_HTTPS[0] }],
    ['onLoadingError', { url: PAGE, code: -2 }],
    ['onHttpError', { url: PAGE, statusCode: 404 }],
  ])('after %s with %j it offers another try', (name, event) => {
    browse(PAGE);
    fire(name, event);
    expect([shown(), webViews()]).toEqual([['error'], []]);
    act(() => view.root.findByType(Text).props.onPress());
    expect(shown()).toEqual(['loading']);
  });
});

describe('a picture', () => {
  const picture = url => (
    <RemoteImage url={url} style={null} fallback={<Text>fallback</Text>} />
  );

  test.each(NOT_HTTPS)('is not loaded from %s', url => {
    show(picture(url));
    expect(shown()).toEqual(['fallback']);
  });

  test('falls back when it fails, until its address changes', () => {
    show(picture(`${PAGE}.png`));
    act(() => view.root.findByType(Image).props.onError());
    expect(shown()).toEqual(['fallback']);
    act(() => view.update(picture(`${PAGE}.jpg`)));
    expect(shown()).toEqual([]);
  });
});
