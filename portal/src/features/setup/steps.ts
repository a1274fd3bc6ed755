import {
  mdiAccountMultipleOutline,
  mdiBellRingOutline,
  mdiDomain,
  mdiFileDocumentEditOutline,
  mdiRecordCircleOutline,
} from '@mdi/js';

import type { Schemas } from '../../shared/api/types';
import { conveyorIcon } from '../../shared/theme/icons';
import { formatCount } from '../../shared/utils/text';

interface SetupStep {
  title: string;
  description: string;
  icon: string;
  /** The page on which the step is done. */
  path: string;
  actionLabel: string;
  /** What has been set up, or null while the step is still to do. */
  getSummary: (progress: Schemas['SetupProgress']) => string | null;
  /** An optional step does not keep the guide open. */
  isOptional?: boolean;
}

const formatNonZeroCount = (count: number, noun: string) =>
  count > 0 ? formatCount(count, noun) : null;

export const SITE_STEP: SetupStep = {
  title: 'Create your site',
  description: 'Give the mine, quarry or port a name and a timezone.',
  icon: mdiDomain,
  path: '/sites',
  actionLabel: 'Create a site',
  getSummary: () => 'Created',
};

export const SETUP_STEPS: SetupStep[] = [
  SITE_STEP,
  {
    title: 'Add your conveyors',
    description: 'List each belt by the code that your crew knows it by.',
    icon: conveyorIcon,
    path: '/conveyors',
    actionLabel: 'Add conveyors',
    getSummary: (progress) => formatNonZeroCount(progress.conveyorCount, 'conveyor'),
  },
  {
    title: 'Publish a template',
    description: 'Start from the ready-made conveyor checklist, or write your own questions.',
    icon: mdiFileDocumentEditOutline,
    path: '/templates',
    actionLabel: 'Build a template',
    getSummary: (progress) => formatNonZeroCount(progress.templateCount, 'template'),
  },
  {
    title: 'Map your idlers',
    description: 'Import your register from a spreadsheet, so that faults go to the exact roller.',
    icon: mdiRecordCircleOutline,
    path: '/register/import',
    actionLabel: 'Import a register',
    getSummary: (progress) => formatNonZeroCount(progress.rollerCount, 'roller'),
    isOptional: true,
  },
  {
    title: 'Invite your technicians',
    description: 'Each one gets a link to choose a password, then signs in on their phone.',
    icon: mdiAccountMultipleOutline,
    path: '/users',
    actionLabel: 'Invite people',
    getSummary: (progress) => formatNonZeroCount(progress.technicianCount, 'technician'),
  },
  {
    title: 'Choose who is alerted',
    description: 'Critical findings go out by SMS and email. Send a test to be sure they arrive.',
    icon: mdiBellRingOutline,
    path: '/alert-recipients',
    actionLabel: 'Add recipients',
    getSummary: (progress) => formatNonZeroCount(progress.recipientCount, 'recipient'),
  },
];
