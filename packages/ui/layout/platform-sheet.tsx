export { MapSheet as PlatformSheet } from './map-sheet';
