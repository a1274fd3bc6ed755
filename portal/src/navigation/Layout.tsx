import { Burger, Drawer } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Outlet } from 'react-router';

import { NextStepPrompt } from '../features/setup';
import classes from './layout.module.css';
import { Brand, Sidebar } from './Sidebar';

export function Layout() {
  const [isMenuOpen, menu] = useDisclosure();
  return (
    <div className={classes.layout}>
      <a className={classes.skipLink} href="#content" data-print="hidden">
        Skip to content
      </a>
      <header className={classes.topBar} data-print="hidden">
        <Burger
          color="white"
          size="sm"
          w={44}
          h={44}
          p={13}
          aria-label="Menu"
          onClick={menu.open}
        />
        <Brand />
      </header>
      <div className={classes.sidebarColumn} data-print="hidden">
        <Sidebar />
      </div>
      <Drawer.Root opened={isMenuOpen} onClose={menu.close} size={260}>
        <Drawer.Overlay bg="var(--color-scrim)" />
        <Drawer.Content aria-label="Menu">
          <Sidebar onNavigate={menu.close} />
        </Drawer.Content>
      </Drawer.Root>
      <main id="content" className={classes.content} tabIndex={-1}>
        <Outlet />
        <NextStepPrompt />
      </main>
    </div>
  );
}
