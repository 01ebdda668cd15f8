import { useEffect } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';

/** Content that a screen reader reads out when it appears or changes: by its role in a browser, by request on a phone. */
export function Announced({ message, ...props }: ViewProps & { role: 'alert' | 'status'; message: string }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return <View accessible aria-label={message} {...props} />;
}
