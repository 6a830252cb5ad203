import { createInstance } from 'i18next';
import account from './en/account.json';
import analysis from './en/analysis.json';
import common from './en/common.json';
import fixes from './en/fixes.json';
import help from './en/help.json';
import home from './en/home.json';
import landline from './en/landline.json';
import more from './en/more.json';
import optimize from './en/optimize.json';
import problems from './en/problems.json';
import promotions from './en/promotions.json';
import router from './en/router.json';
import share from './en/share.json';
import support from './en/support.json';
import wizard from './en/wizard.json';
import { withPlainLookUp } from './plainTexts';

const english = {
  account,
  analysis,
  common,
  fixes,
  help,
  home,
  landline,
  more,
  optimize,
  problems,
  promotions,
  router,
  share,
  support,
  wizard,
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
  // Stated, or i18next guesses anew for every key.
  keySeparator: '.',
  // Native text is never HTML, and a value is never a template.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

/** For services. Components use `useTranslation`. */
export const t = withPlainLookUp(i18n);
