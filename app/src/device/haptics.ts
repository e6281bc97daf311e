import * as Haptics from 'expo-haptics';

// Feedback is a nicety: a device without it must not fail a shot.
const ignore = () => {};

export const haptics = {
  shutter: () =>
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(ignore),
  failure: () =>
    void Haptics.notificationAsync(
      Haptics.NotificationFeedbackType.Error,
    ).catch(ignore),
};
