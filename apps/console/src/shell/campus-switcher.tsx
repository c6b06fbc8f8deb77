import { ActionIcon, Button, Menu, Text } from '@mantine/core';
import { Check, GraduationCap } from 'lucide-react';
import type { ReactElement } from 'react';
import { useIsPhone } from '../components/use-is-phone';
import { useSession } from '../session/session-context';

export function CampusSwitcher(): ReactElement | null {
  const { staff, campus, selectCampus } = useSession();
  const isPhone = useIsPhone();
  const label = `Campus: ${campus.name}`;
  if (isPhone && staff.campuses.length === 1) return null;

  return (
    <Menu>
      <Menu.Target>
        {isPhone ? (
          <ActionIcon aria-label={label} variant="default" size="var(--control-height)">
            <GraduationCap size={20} />
          </ActionIcon>
        ) : (
          <Button aria-label={label} variant="default" maw={260} leftSection={<GraduationCap size={16} />}>
            <Text span inherit truncate lh="md">
              {campus.name}
            </Text>
          </Button>
        )}
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>Your campuses</Menu.Label>
        {staff.campuses.map(({ id, name }) => (
          <Menu.Item key={id} rightSection={id === campus.id && <Check size={16} />} onClick={() => selectCampus(id)}>
            {name}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
