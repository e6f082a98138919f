import {createInstance, type i18n} from 'i18next';

import {app} from './en/app';
import {common} from './en/common';
import {errors} from './en/errors';
import {firmware} from './en/firmware';
import {lights} from './en/lights';
import {logs} from './en/logs';
import {report} from './en/report';
import {settings} from './en/settings';
import {sites} from './en/sites';

const translation = {
  ...app,
  ...common,
  ...lights,
  ...logs,
  ...firmware,
  ...sites,
  ...report,
  ...settings,
  errors,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof translation};
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  // With bundled resources, init() completes before it returns.
  void instance.init({
    lng: 'en',
    resources: {en: {translation}},
    // React Native renders text as is. HTML output escapes it separately.
    interpolation: {escapeValue: false},
  });
  return instance;
}
