import { Drawer } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { Outlet, useLocation } from 'react-router';
import { useCampus } from '../session/session-context';
import { Navigation } from './navigation';
import classes from './shell.module.css';
import { TopBar } from './top-bar';

export function Shell(): ReactElement {
  const campus = useCampus();
  const { pathname } = useLocation();
  const [isMenuOpen, menu] = useDisclosure();

  return (
    <div className={classes.shell}>
      <a href="#page" className={classes.skipLink}>
        Skip to the page
      </a>
      <div className={classes.sidebar}>
        <Navigation />
      </div>
      <Drawer.Root opened={isMenuOpen} onClose={menu.close} size={280}>
        <Drawer.Overlay />
        <Drawer.Content aria-label="Menu" radius={0}>
          <Navigation onNavigate={menu.close} />
        </Drawer.Content>
      </Drawer.Root>
      <div className={classes.content}>
        <header>
          <TopBar onOpenMenu={menu.open} />
        </header>
        {/* The key resets the scroll position, and keeps one record's or campus's form state from reaching another. */}
        <main key={`${campus.id}${pathname}`} id="page" tabIndex={0} className={classes.page}>
          <Outlet />
        </main>
      </div>
    </div>
  );
}
