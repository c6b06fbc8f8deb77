export { StopChooserScreen as default } from '../../features/stops/stop-chooser-screen';
