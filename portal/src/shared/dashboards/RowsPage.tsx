import { mdiTableOff } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Card, type EmptyStateProps, Notice, Page } from '../components';
import { getConveyorsQuery } from '../services/conveyorApi';
import { useSite } from '../session/workspace';
import { formatCalendarDate } from '../utils/dates';
import { DEFINITIONS, type Term } from './definitions';

export interface ParentPage {
  label: string;
  path: string;
}

interface Props {
  title: string;
  term: Term;
  parent: ParentPage;
  scope: { conveyorId: string; from?: string; to?: string };
  /** Further filters, in words. Falsy ones are left out. */
  details?: (string | false | undefined)[];
  actions?: ReactNode;
  children: ReactNode;
}

export const NO_ROWS: EmptyStateProps = {
  icon: mdiTableOff,
  tone: 'neutral',
  title: 'Nothing is counted here',
  message: 'Go back, and widen the filters.',
};

/** The scaffold of a page that lists the rows behind a figure. */
export function RowsPage({ title, term, parent, scope, details = [], actions, children }: Props) {
  const site = useSite();
  const { data: conveyors } = useQuery(getConveyorsQuery(site.id));
  const description = [
    site.name,
    scope.conveyorId ? conveyors?.find(({ id }) => id === scope.conveyorId)?.code : 'All conveyors',
    ...details,
    scope.from &&
      `${formatCalendarDate(scope.from)} to ${scope.to ? formatCalendarDate(scope.to) : 'today'}`,
  ];
  return (
    <Page
      title={title}
      description={description.filter(Boolean).join(' · ')}
      parent={parent}
      actions={actions}
    >
      <Notice tone="neutral">{DEFINITIONS[term]}</Notice>
      <Card isFlush>{children}</Card>
    </Page>
  );
}
