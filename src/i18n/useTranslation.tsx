import { createContext, type ReactNode, useContext, useMemo } from 'react';
import { useTranslation as useCatalogue } from 'react-i18next';
import { i18n } from '.';
import { withPlainLookUp } from './plainTexts';

const TranslationContext = createContext({ t: i18n.t });

/** Subscribes once for all: the library's hook copies i18next at every mount. */
export function TranslationProvider({ children }: { children: ReactNode }) {
  const { t } = useCatalogue(undefined, { i18n });
  const value = useMemo(() => ({ t: withPlainLookUp(i18n, t) }), [t]);
  return <TranslationContext value={value}>{children}</TranslationContext>;
}

export const useTranslation = () => useContext(TranslationContext);
