import {
  Banknote,
  Car,
  ChartColumn,
  KeyRound,
  Map as MapIcon,
  Radar,
  Route,
  ScrollText,
  ShieldAlert,
  Users,
} from 'lucide-react';
import type { ReactElement } from 'react';
import { NavLink } from 'react-router';
import { BrandName, KenteStrip } from '../components/brand';
import { useStaff } from '../session/session-context';
import { AccountMenu } from './account-menu';
import classes from './navigation.module.css';

const DISPATCHER_LINKS = [
  { path: '/', label: 'Live', icon: Radar },
  { path: '/incidents', label: 'Incidents', icon: ShieldAlert },
  { path: '/rides', label: 'Rides', icon: Route },
  { path: '/riders', label: 'Riders', icon: Users },
  { path: '/drivers', label: 'Drivers', icon: Car },
];

const LINKS_BY_ROLE = {
  dispatcher: DISPATCHER_LINKS,
  admin: [
    ...DISPATCHER_LINKS,
    { path: '/money', label: 'Money', icon: Banknote },
    { path: '/reports', label: 'Reports', icon: ChartColumn },
    { path: '/campus', label: 'Campus', icon: MapIcon },
    { path: '/staff', label: 'Staff', icon: KeyRound },
    { path: '/audit-log', label: 'Audit log', icon: ScrollText },
  ],
};

export function Navigation({ onNavigate }: { onNavigate?: () => void }): ReactElement {
  const { role } = useStaff();

  return (
    <nav aria-label="Console" className={classes.navigation}>
      <div className={classes.brand}>
        <BrandName />
      </div>
      <div className={classes.links}>
        {LINKS_BY_ROLE[role].map(({ path, label, icon: Icon }) => (
          <NavLink key={path} to={path} className={classes.link} onClick={onNavigate}>
            <Icon size={18} />
            {label}
          </NavLink>
        ))}
        <AccountMenu />
      </div>
      <KenteStrip />
    </nav>
  );
}
