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
import { useIncidentStatus } from '../features/incident-status/incident-status-context';
import { useSession } from '../session/session-context';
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
  const { staff, campus } = useSession();
  const incidentCount = useIncidentStatus().unresolvedCountByCampusId[campus.id];

  return (
    <nav aria-label="Console" className={classes.navigation}>
      <div className={classes.brand}>
        <BrandName />
      </div>
      <div className={classes.links}>
        {LINKS_BY_ROLE[staff.role].map(({ path, label, icon: Icon }) => (
          <NavLink key={path} to={path} className={classes.link} onClick={onNavigate}>
            <Icon size={18} />
            {label}
            {path === '/incidents' && incidentCount && <span className={classes.count}>{incidentCount}</span>}
          </NavLink>
        ))}
        <AccountMenu />
      </div>
      <KenteStrip />
    </nav>
  );
}
