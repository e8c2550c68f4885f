import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SECOND } from '@/lib/time';
import { colors, palettes, radii, shade, spacing, TOUCH_TARGET } from '@/lib/tokens';

import { FadeIn } from './FadeIn';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { hideToast, useToast, type Toast } from './toast';
import { ToneContext } from './tone';

const SHORTEST_STAY = 3 * SECOND;
const STAY_WITH_ACTION = 7 * SECOND;
const STAY_A_CHARACTER = 70;

const ICONS: Record<Toast['kind'], { name: IconName; color: string }> = {
  success: { name: 'checkmark-circle', color: colors.success },
  failure: { name: 'alert-circle', color: palettes.dark.danger },
  note: { name: 'information-circle', color: colors.white },
};

export function ToastView(): ReactNode {
  const toast = useToast((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const least = toast.action ? STAY_WITH_ACTION : SHORTEST_STAY;
    const timer = setTimeout(hideToast, Math.max(least, toast.message.length * STAY_A_CHARACTER));
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { kind, message, action } = toast;
  return (
    <ToneContext value="dark">
      {/* Below the top bar, so that Back and Close stay within reach. */}
      <FadeIn
        key={message}
        rise={-12}
        style={[
          styles.toast,
          { top: insets.top + TOUCH_TARGET + spacing.sm, pointerEvents: action ? 'auto' : 'none' },
        ]}
      >
        <Icon {...ICONS[kind]} size={20} />
        <Text role="alert" variant="smallStrong" style={styles.message}>
          {message}
        </Text>
        {action && (
          <TextButton
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </FadeIn>
    </ToneContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.raisedStrong,
    boxShadow: `0 6px 20px ${shade(0.25)}`,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  message: { flex: 1, paddingVertical: 14 },
});
