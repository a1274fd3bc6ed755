import { Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { mdiArchiveOutline, mdiArrowLeft } from '@mdi/js';
import type { ReactNode } from 'react';
import { Link, type Location, useLocation } from 'react-router';

import { useWorkspace } from '../session/workspace';
import { Icon } from './Icon';
import { Notice } from './Notice';
import classes from './Page.module.css';
import { SiteSwitcher } from './SiteSwitcher';

interface Props {
  title: string;
  /** Pills beside the title. */
  badges?: ReactNode;
  description?: ReactNode;
  actions?: ReactNode;
  /** The list that this page's record belongs to. Such a page has no site switcher. */
  parent?: { label: string; path: string };
  /** For a page that is not about the selected site. */
  isSiteIndependent?: boolean;
  children: ReactNode;
}

/** The scaffold of every page. */
export function Page(props: Props) {
  const { title, badges, description, actions, parent, isSiteIndependent, children } = props;
  const { site } = useWorkspace();
  useDocumentTitle(`${title} · Beltround`);
  return (
    <Stack>
      {parent && <ParentLink {...parent} />}
      <div className={classes.header}>
        <div className={classes.heading}>
          <Group gap="4px 12px">
            <Title order={1} miw={0}>
              {title}
            </Title>
            {badges && <Group gap={6}>{badges}</Group>}
          </Group>
          {description && (
            <Text c="dimmed" size="sm" mt={2}>
              {description}
            </Text>
          )}
        </div>
        <Group gap={10} data-page-actions data-print="hidden">
          {!parent && !isSiteIndependent && <SiteSwitcher />}
          {actions}
        </Group>
      </div>
      {site?.archivedAt && !isSiteIndependent && (
        <Notice tone="neutral" icon={mdiArchiveOutline}>
          {site.name} is archived. Its history stays here, and phones no longer list it.
        </Notice>
      )}
      {children}
    </Stack>
  );
}

/** Returns to the list with the filters and the page that it was left with. */
function ParentLink({ label, path }: { label: string; path: string }) {
  const origin = (useLocation().state as { origin?: Location } | null)?.origin;
  const list = origin?.pathname === path ? origin : undefined;
  return (
    <Link className={classes.back} to={list ?? path} state={list?.state} data-print="hidden">
      <Icon path={mdiArrowLeft} size={18} />
      {label}
    </Link>
  );
}
