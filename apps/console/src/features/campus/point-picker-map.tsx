import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { useMap } from '@campus-ride/ui/map/web/map-context';
import { Button } from '@mantine/core';
import { Crosshair, Plus } from 'lucide-react';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { CampusMap } from '../../map/campus-map';
import classes from './point-picker-map.module.css';

const FOCUS_ZOOM = 16;

interface PointPickerProps {
  /** The map moves here whenever this changes. */
  focus?: Coordinates;
  onPick: (position: Coordinates) => void;
}

/** Arrow keys pan the map, so this button lets the keyboard pick any point. */
function CenterPicker({ focus, onPick }: PointPickerProps): ReactElement {
  const map = useMap();

  useEffect(() => {
    if (focus) map.easeTo({ center: [focus.lng, focus.lat], zoom: Math.max(map.getZoom(), FOCUS_ZOOM) });
  }, [map, focus]);

  function pickCenter(): void {
    const { lat, lng } = map.getCenter().wrap();
    onPick({ lat, lng });
  }

  return (
    <>
      <Plus size={22} className={classes.crosshair} />
      <Button
        variant="default"
        pos="absolute"
        top={10}
        left={10}
        leftSection={<Crosshair size={16} />}
        onClick={pickCenter}
      >
        Pick the centre
      </Button>
    </>
  );
}

export function PointPickerMap({
  label,
  children,
  ...props
}: PointPickerProps & { label: string; children: ReactNode }): ReactElement {
  return (
    <CampusMap label={label} height={{ base: 360, lg: 'max(420px, calc(100dvh - 166px))' }} onClick={props.onPick}>
      {children}
      <CenterPicker {...props} />
    </CampusMap>
  );
}
