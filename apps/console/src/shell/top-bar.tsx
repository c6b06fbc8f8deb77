import { ActionIcon, Box, Button } from '@mantine/core';
import { MenuIcon, Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { SearchField } from '../features/search/search-field';
import { CampusSwitcher } from './campus-switcher';
import { OpeningBadge } from './opening-badge';
import classes from './shell.module.css';

export function TopBar({ onOpenMenu }: { onOpenMenu: () => void }): ReactElement {
  return (
    <div className={classes.topBar}>
      <ActionIcon aria-label="Menu" hiddenFrom="md" variant="default" size="var(--control-height)" onClick={onOpenMenu}>
        <MenuIcon size={20} />
      </ActionIcon>
      <Box flex={1} miw={0}>
        <SearchField />
      </Box>
      <Box visibleFrom="md">
        <OpeningBadge />
      </Box>
      <CampusSwitcher />
      <Button component={Link} to="/new-booking" visibleFrom="sm" leftSection={<Plus size={16} />}>
        New booking
      </Button>
      <ActionIcon
        component={Link}
        to="/new-booking"
        aria-label="New booking"
        hiddenFrom="sm"
        size="var(--control-height)"
      >
        <Plus size={20} />
      </ActionIcon>
    </div>
  );
}
