import { mdiFileDocumentEditOutline } from '@mdi/js';

import type { Section } from '../../shared/section';

export const templatesSection: Section = {
  label: 'Templates',
  icon: mdiFileDocumentEditOutline,
  path: '/templates',
  group: 'setup',
  pages: {
    '': async () => (await import('./pages/TemplatesPage')).TemplatesPage,
    ':templateId': async () => (await import('./pages/TemplatePage')).TemplatePage,
  },
};
