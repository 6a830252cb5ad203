import { createInstance } from 'i18next';
import analysis from './en/analysis.json';
import common from './en/common.json';
import fixes from './en/fixes.json';
import help from './en/help.json';
import home from './en/home.json';
import more from './en/more.json';
import problems from './en/problems.json';
import router from './en/router.json';
import support from './en/support.json';

const english = {
  analysis,
  common,
  fixes,
  help,
  home,
  more,
  problems,
  router,
  support,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: english } },
  lng: 'en',
  fallbackLng: 'en',
  supportedLngs: ['en'],
  initAsync: false,
  // Native text is never HTML, and a value is never a template.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

/** For services. Components use `useTranslation`. */
export const t = i18n.t;
