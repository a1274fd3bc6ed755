import { mdiPackageVariantClosed } from '@mdi/js';

import type { Section } from '../../shared/section';
import { UnknownPartBadge } from './components/UnknownPartBadge';

export { getPartsQuery } from './catalogueApi';
export { PartSelect } from './components/PartSelect';

export const catalogueSection: Section = {
  label: 'Catalogue',
  icon: mdiPackageVariantClosed,
  path: '/catalogue',
  group: 'setup',
  Badge: UnknownPartBadge,
  pages: { '': async () => (await import('./pages/CataloguePage')).CataloguePage },
};
