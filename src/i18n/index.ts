import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const i18n = createInstance();

// React Native renders strings as text, so interpolated values need no HTML escaping.
void i18n.init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Returns the typed `t` function of one area's catalog. Call it at module level. */
export function getTranslator<Namespace extends keyof typeof en>(
  namespace: Namespace,
): TFunction<Namespace> {
  return i18n.getFixedT(null, namespace);
}
