export { BookingScreen as default } from '../../../../features/rides/booking-screen';
