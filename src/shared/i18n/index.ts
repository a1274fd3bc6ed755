import { use as addPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { auth } from './en/auth';
import { common } from './en/common';
import { events } from './en/events';
import { home } from './en/home';
import { idlers } from './en/idlers';
import { inspections } from './en/inspections';
import { photos } from './en/photos';
import { scanner } from './en/scanner';
import { settings } from './en/settings';
import { sync } from './en/sync';

const translation = {
  ...common,
  auth,
  events,
  home,
  idlers,
  inspections,
  photos,
  scanner,
  settings,
  sync,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void addPlugin(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  showSupportNotice: false,
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});
