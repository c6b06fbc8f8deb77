import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: (): Promise<void> => Haptics.selectionAsync(),
  impact: (): Promise<void> => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticEffect = keyof typeof HAPTIC_EFFECTS;

/** Never rejects: a device without a vibration motor must not fail the action that the effect accompanies. */
export function playHaptic(effect: HapticEffect): void {
  void Promise.allSettled([HAPTIC_EFFECTS[effect]()]);
}
