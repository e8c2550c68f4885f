import { noop } from 'es-toolkit';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

/** A phone that can't vibrate is no reason to fail an action. */
export const haptics = {
  select: (): void => void selectionAsync().catch(noop),
  tap: (): void => void impactAsync(ImpactFeedbackStyle.Light).catch(noop),
  succeed: (): void => void notificationAsync(NotificationFeedbackType.Success).catch(noop),
  warn: (): void => void notificationAsync(NotificationFeedbackType.Warning).catch(noop),
};
