import { buildAppConfig } from '@campus-ride/app-config/build-app-config';

const MICROPHONE_PERMISSION_TEXT = 'Your microphone is used only while you’re on a call with a rider.';
const LOCATION_PERMISSION_TEXT =
  'While you’re on duty, your location brings you nearby rides and shows riders where you are.';

export default buildAppConfig(
  {
    name: 'Campus Ride Driver',
    slug: 'campus-ride-driver',
    scheme: 'campusridedriver',
    identifier: 'app.campusride.driver',
    iconBackgroundColor: '#FFC532',
    webBaseUrl: '/driver',
    microphonePermissionText: MICROPHONE_PERMISSION_TEXT,
    locationPermissionText: LOCATION_PERMISSION_TEXT,
    notificationSounds: ['./assets/offer_chime.mp3'],
    extraPlugins: [
      ['expo-audio', { microphonePermission: MICROPHONE_PERMISSION_TEXT, enableBackgroundPlayback: false }],
    ],
  },
  process.env,
);
