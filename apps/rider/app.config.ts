import { buildAppConfig } from '@campus-ride/app-config/build-app-config';
import { RIDER_BASE_PATH } from '@campus-ride/domain/api/rider-base-path';

export default buildAppConfig(
  {
    name: 'Campus Ride',
    slug: 'campus-ride',
    scheme: 'campusride',
    identifier: 'app.campusride.rider',
    iconBackgroundColor: '#0B6B43',
    webBaseUrl: RIDER_BASE_PATH,
    microphonePermissionText: 'Your microphone is used only while you’re on a call with your driver.',
    locationPermissionText:
      'Your location finds your nearest stop and lets you drop a pin. During an SOS it’s shared even if your phone is locked.',
    extraPrivacyDataTypes: ['PurchaseHistory'],
    extraPlugins: [
      [
        'expo-contacts',
        { contactsPermission: 'Pick friends to invite to a ride. Only the numbers you pick leave your phone.' },
      ],
      '@react-native-community/datetimepicker',
    ],
  },
  process.env,
);
