import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

/** Opens this app's notification page in the system settings. Rejects where there is none. */
export async function openNotificationSettings(): Promise<void> {
  if (Platform.OS === 'ios') return openSettings();
  await startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, {
    extra: { 'android.provider.extra.APP_PACKAGE': applicationId },
  });
}
