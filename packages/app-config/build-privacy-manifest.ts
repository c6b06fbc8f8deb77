import type { ExpoConfig } from 'expo/config';

type PrivacyManifest = NonNullable<ExpoConfig['ios']>['privacyManifests'];

/** Apple's names for what both apps store with the account, without the `NSPrivacyCollectedDataType` prefix. */
const ACCOUNT_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'UserID',
  // The push token.
  'DeviceID',
  'PreciseLocation',
  // The trusted contact, guests and invitees.
  'Contacts',
  // Mobile money numbers.
  'PaymentInfo',
  // Balances, earnings and debts.
  'OtherFinancialInfo',
  'EmailsOrTextMessages',
  'CustomerSupport',
  'OtherUserContent',
];

// Apple does not read the manifest of every statically linked pod, so these repeat React Native's and Expo's reasons.
const REASONS_BY_API_CATEGORY = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

export function buildPrivacyManifest(extraDataTypes: string[]): PrivacyManifest {
  const linkedDataTypes = [...ACCOUNT_DATA_TYPES, ...extraDataTypes];

  return {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [...linkedDataTypes, 'CrashData'].map((dataType) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
      NSPrivacyCollectedDataTypeLinked: linkedDataTypes.includes(dataType),
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    })),
    NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
  };
}
