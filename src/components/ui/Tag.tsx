import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, shade } from '@/lib/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { ToneContext } from './tone';

interface Props {
  label: string;
  icon?: IconName;
  opens?: boolean;
  isWhite?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A small pill that lies on a photo. */
export function Tag({ label, icon, opens, isWhite, style }: Props): ReactNode {
  return (
    <ToneContext value={isWhite ? 'light' : 'dark'}>
      <View style={[styles.tag, isWhite && styles.white, style]}>
        {icon && <Icon name={icon} size={15} />}
        <Text variant="captionStrong" confined numberOfLines={1}>
          {label}
        </Text>
        {opens && <Icon name="chevron-forward" size={13} />}
      </View>
    </ToneContext>
  );
}

const styles = StyleSheet.create({
  tag: {
    minHeight: 28,
    paddingHorizontal: 11,
    borderRadius: radii.pill,
    backgroundColor: shade(0.68),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
  white: { backgroundColor: colors.white },
});
