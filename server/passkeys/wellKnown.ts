import type { App } from '../http/createApp';
import type { Settings } from '../settings';

/** The files by which Android and iOS let the app use this domain's passkeys. */
export function wellKnownRoutes(app: App, settings: Settings) {
  const { androidAppId, androidCertificates, iosAppId } = settings;

  const publish = (name: string, content: object) =>
    app.get(
      `/.well-known/${name}`,
      { config: { access: 'public' } },
      (_request, reply) =>
        reply.header('Cache-Control', 'public, max-age=3600').send(content),
    );

  if (androidAppId) {
    publish('assetlinks.json', [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: androidAppId,
          sha256_cert_fingerprints: androidCertificates,
        },
      },
    ]);
  }
  if (iosAppId) {
    publish('apple-app-site-association', {
      webcredentials: { apps: [iosAppId] },
    });
  }
}
