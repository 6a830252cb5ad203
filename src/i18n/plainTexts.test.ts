import { i18n, t } from '.';

const keysOf = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([name, text]) =>
    typeof text === 'string'
      ? [prefix + name]
      : keysOf(text, `${prefix}${name}.`),
  );

test.each(['en', 'en-GB', 'de-DE'])(
  'on a phone set to %s, every text reads as i18next would give it',
  async language => {
    await i18n.changeLanguage(language);
    const keys = keysOf(i18n.getResourceBundle('en', 'translation'));
    expect(keys.length).toBeGreaterThan(500);
    expect([...keys, 'missing'].map(key => t(key))).toEqual(
      [...keys, 'missing'].map(key => i18n.t(key)),
    );
    expect(t('optimize.sessions.rooms', { count: 2 })).toBe('2 rooms');
  },
);
