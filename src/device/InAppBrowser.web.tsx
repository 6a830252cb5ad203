import { useWebContent } from '../../preview/phone/useWebContent';
import { isHttps } from './isHttps';
import type { InAppBrowserProps } from './viewProps';

const LOAD_NOTHING_ELSE = `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">`;

function Page({ url, renderLoading, renderError }: InAppBrowserProps) {
  const { body, retry } = useWebContent(url);
  if (body === undefined) {
    return renderLoading();
  }
  return body === null ? (
    renderError(retry)
  ) : (
    <iframe
      className="web-page"
      title={url}
      sandbox=""
      srcDoc={LOAD_NOTHING_ELSE + body}
    />
  );
}

/** Shows the simulator's stand-in for the page. */
export const InAppBrowser = (props: InAppBrowserProps) =>
  isHttps(props.url) ? <Page {...props} /> : props.renderError();
