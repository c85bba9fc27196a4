import type { ExpoConfig } from 'expo/config';

type PrivacyManifest = NonNullable<NonNullable<ExpoConfig['ios']>['privacyManifests']>;

/** Apple does not reliably read the manifests of static libraries, so their reasons are repeated. */
const REQUIRED_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};

const collected = (type: string, purposes: string[]) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: false,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: purposes.map(
    (it) => `NSPrivacyCollectedDataTypePurpose${it}`,
  ),
});

/** Apple counts only what leaves the phone and is kept, so the usage log has no entry. */
export function applePrivacyManifest({ usesMapbox }: { usesMapbox: boolean }): PrivacyManifest {
  const syncCodes = collected('OtherUserContent', ['AppFunctionality']);
  // As Mapbox's own manifest declares them.
  const mapbox = ['UserID', 'PreciseLocation', 'CoarseLocation'].map((type) =>
    collected(type, ['AppFunctionality', 'Analytics']),
  );
  return {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [syncCodes, ...(usesMapbox ? mapbox : [])],
    NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASONS).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
  };
}
