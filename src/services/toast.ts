import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

/** Shows and announces a transient `message`. Use `Notice` for a message that requires an action. */
export function showToast(message: string): void {
  Toast.show({ text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}
