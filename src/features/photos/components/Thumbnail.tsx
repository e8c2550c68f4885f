import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { usePalette } from '@/components/ui/tone';
import { radii, TOUCH_TARGET } from '@/lib/tokens';

import { PhotoImage } from './PhotoImage';

interface Props {
  assetId: string | null | undefined;
  /** Shown when there is no photo. */
  icon?: IconName;
  /** By default, the size for a row. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The picture on a row or a cover, which is not a target of its own. */
export function Thumbnail({ assetId, icon = 'images-outline', style, children }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.frame, { backgroundColor: palette.fill }, style ?? styles.inRow]}>
      {assetId ? <PhotoImage assetId={assetId} /> : <Icon name={icon} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  inRow: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: radii.sm },
});
