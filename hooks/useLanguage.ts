import { useLayoutEffect } from 'react';

import { i18n } from '@/locales';

/** Switches the app's texts to `languageCode`, or to English if it has no translation. */
export function useLanguage(languageCode: string | null): void {
  useLayoutEffect(() => {
    void i18n.changeLanguage(languageCode ?? 'en');
  }, [languageCode]);
}
