export { RootNavigator as default } from '@campus-ride/client/navigation/root-navigator';
