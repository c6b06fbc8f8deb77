import { buildAppConfig } from '@campus-ride/app-config/build-app-config';
import { withInfoPlist } from 'expo/config-plugins';

const MICROPHONE_PERMISSION_TEXT = 'Your microphone is used only while you’re on a call with a rider.';
const LOCATION_PERMISSION_TEXT =
  'While you’re on duty, your location brings you nearby rides and shows riders where you are.';

const config = buildAppConfig(
  {
    name: 'Campus Ride Driver',
    slug: 'campus-ride-driver',
    scheme: 'campusridedriver',
    identifier: 'app.campusride.driver',
    iconBackgroundColor: '#FFC532',
    webBaseUrl: '/driver',
    microphonePermissionText: MICROPHONE_PERMISSION_TEXT,
    locationOptions: {
      locationWhenInUsePermission: LOCATION_PERMISSION_TEXT,
      isIosBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      androidForegroundServiceIcon: './assets/notification-icon.png',
    },
    extraPlugins: [
      ['expo-audio', { microphonePermission: MICROPHONE_PERMISSION_TEXT, enableBackgroundPlayback: false }],
    ],
  },
  process.env,
);

// expo-task-manager's plugin also adds `fetch`, which location tasks do not need.
export default withInfoPlist(config, (plistConfig) => {
  plistConfig.modResults.UIBackgroundModes = ['audio', 'location'];
  return plistConfig;
});
