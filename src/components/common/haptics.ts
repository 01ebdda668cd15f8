import * as Haptics from 'expo-haptics';

/** A phone that cannot vibrate refuses, and nothing depends on it. */
function feel(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export const haptics = {
  tap: () => feel(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  select: () => feel(Haptics.selectionAsync()),
  success: () => feel(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
