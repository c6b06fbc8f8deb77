export { RoutineDatesScreen as default } from '../../../features/routines/routine-dates-screen';
