import { catalogueSection } from '../features/catalogue';
import { changeOutSection } from '../features/changeOut';
import { eventsSection } from '../features/events';
import { idlerHealthSection } from '../features/idlerHealth';
import { inspectionsSection } from '../features/inspections';
import { labelsSection } from '../features/labels';
import { overviewSection } from '../features/overview';
import { partLifeSection } from '../features/partLife';
import { recipientsSection } from '../features/recipients';
import { registerSection } from '../features/register';
import { setupSection } from '../features/setup';
import { conveyorsSection, sitesSection } from '../features/sites';
import { templatesSection } from '../features/templates';
import { usersSection } from '../features/users';
import type { Section } from '../shared/section';

/** In sidebar order. The first is the home page of a site that is set up. */
export const sections: [Section, ...Section[]] = [
  overviewSection,
  eventsSection,
  inspectionsSection,
  idlerHealthSection,
  partLifeSection,
  changeOutSection,
  labelsSection,
  registerSection,
  conveyorsSection,
  templatesSection,
  catalogueSection,
  usersSection,
  recipientsSection,
  sitesSection,
  setupSection,
];
