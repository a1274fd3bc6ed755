import { Button } from '@mantine/core';
import { mdiCloudOffOutline, mdiCompassOffOutline, mdiDomain, mdiLockOutline } from '@mdi/js';
import { Link, Navigate, Outlet } from 'react-router';

import { setupSection, useSetupGuide } from '../features/setup';
import { Card, EmptyState, type EmptyStateProps, LoadingRows, Page } from '../shared/components';
import type { Section } from '../shared/section';
import { useWorkspace } from '../shared/session/workspace';
import { sections } from './sections';

function MessagePage({ pageTitle, ...state }: EmptyStateProps & { pageTitle: string }) {
  return (
    <Page title={pageTitle} isSiteIndependent>
      <Card isFlush>
        <EmptyState tone="neutral" {...state} />
      </Card>
    </Page>
  );
}

/** Shows a section's pages to those who can use them. */
export function SectionGate({ section }: { section: Section }) {
  const { user, site } = useWorkspace();
  const isAdmin = user.role === 'admin';
  if (section.group === 'setup' && !isAdmin) {
    return (
      <MessagePage
        pageTitle={section.label}
        icon={mdiLockOutline}
        title="For administrators only"
        message="Ask your site administrator to make this change."
      />
    );
  }
  if (section.isSiteOptional) return <Outlet />;
  // The key clears what a page remembers of the previous site.
  if (site) return <Outlet key={site.id} />;
  if (isAdmin) return <Navigate to={setupSection.path} replace />;
  return (
    <MessagePage
      pageTitle={section.label}
      icon={mdiDomain}
      title="You have no site yet"
      message="Ask your administrator to add you to a site."
    />
  );
}

/** An administrator starts at the guide until the site is set up. */
export function HomeRedirect() {
  const { query, nextStep } = useSetupGuide();
  if (query.isLoading) return <LoadingRows />;
  return <Navigate to={nextStep ? setupSection.path : sections[0].path} replace />;
}

export function NotFoundPage() {
  return (
    <MessagePage
      pageTitle="Page not found"
      icon={mdiCompassOffOutline}
      title="There is nothing at this address"
      message="The link may be incomplete or out of date."
      action={
        <Button component={Link} to="/">
          Go to the start page
        </Button>
      }
    />
  );
}

/** A page's code failed to load, as it does after a new release, or threw while rendering. */
export function PageFailure() {
  return (
    <MessagePage
      pageTitle="Something went wrong"
      icon={mdiCloudOffOutline}
      tone="critical"
      title="This page could not be shown"
      message="Check your connection, then reload. Beltround may have been updated."
      action={<Button onClick={() => location.reload()}>Reload</Button>}
    />
  );
}
