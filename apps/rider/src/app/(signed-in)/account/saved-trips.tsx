export { SavedTripsScreen as default } from '../../../features/saved-trips/saved-trips-screen';
