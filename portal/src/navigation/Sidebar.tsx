import { ActionIcon, Avatar, Box, Text, Tooltip } from '@mantine/core';
import { mdiLogout } from '@mdi/js';
import { NavLink } from 'react-router';

import { Icon } from '../shared/components';
import type { Section } from '../shared/section';
import { signOut } from '../shared/session/session';
import { useWorkspace } from '../shared/session/workspace';
import logoUrl from '../shared/theme/logo.svg';
import { ROLE_LABELS } from '../shared/utils/roles';
import classes from './layout.module.css';
import { sections } from './sections';

export function Brand() {
  return (
    <div className={classes.brand}>
      <img src={logoUrl} alt="" width={36} height={36} />
      Beltround
    </div>
  );
}

export function Sidebar({ onNavigate }: { onNavigate?: () => void }) {
  const { user, site } = useWorkspace();

  function renderLinks(group: Section['group']) {
    return sections
      .filter((section) => section.group === group && (site || section.isSiteOptional))
      .map(({ path, icon, label, Badge }) => (
        <NavLink key={path} to={path} className={classes.link} onClick={onNavigate}>
          <Icon path={icon} />
          {label}
          {Badge && site && (
            <Box component="span" ml="auto">
              <Badge />
            </Box>
          )}
        </NavLink>
      ));
  }

  return (
    <nav className={classes.sidebar} aria-label="Sections">
      <Brand />
      <div className={classes.links}>
        {renderLinks('work')}
        {user.role === 'admin' && (
          <>
            <p className={classes.groupLabel}>Set-up</p>
            {renderLinks('setup')}
          </>
        )}
      </div>
      <div className={classes.account}>
        <Avatar name={user.name} variant="white" color="brand" size={36} aria-hidden />
        <Box flex={1} miw={0}>
          <Text size="sm" fw={600} lh={1.25} lineClamp={2} title={user.name}>
            {user.name}
          </Text>
          <Text size="xs">{ROLE_LABELS[user.role]}</Text>
        </Box>
        <Tooltip label="Sign out">
          <ActionIcon aria-label="Sign out" color="white" onClick={() => void signOut()}>
            <Icon path={mdiLogout} />
          </ActionIcon>
        </Tooltip>
      </div>
    </nav>
  );
}
