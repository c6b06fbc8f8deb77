export { SavedPinsScreen as default } from '../../../features/pins/saved-pins-screen';
