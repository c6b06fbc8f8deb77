export { TripOptionsScreen as default } from '../../features/trip-options/trip-options-screen';
