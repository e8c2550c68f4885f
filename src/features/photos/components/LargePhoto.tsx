import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { ToneContext } from '@/components/ui/tone';
import { SECOND } from '@/lib/time';
import { colors, spacing } from '@/lib/tokens';

import { PhotoImage } from './PhotoImage';

/** A photo that is only in the cloud neither loads nor fails while the phone is offline. */
const SLOW_AFTER = 2.5 * SECOND;

interface Props {
  assetId: string;
  isCurrent?: boolean;
  onDisplay?(): void;
  style: StyleProp<ViewStyle>;
}

/** A photo shown large, with a placeholder that says why when it doesn't come. */
export function LargePhoto({ assetId, isCurrent = true, onDisplay, style }: Props): ReactNode {
  const [drawnId, setDrawnId] = useState<string>();
  const [lateId, setLateId] = useState<string>();
  const isDrawn = drawnId === assetId;

  useEffect(() => {
    if (isDrawn) return;
    const timer = setTimeout(() => setLateId(assetId), SLOW_AFTER);
    return () => clearTimeout(timer);
  }, [assetId, isDrawn]);

  return (
    <View style={[styles.frame, style]}>
      {lateId === assetId && !isDrawn && (
        <ToneContext value="dark">
          <Icon name="cloud-offline-outline" size={28} color={colors.faint} />
          <Text variant="caption" color="secondary" centered confined style={styles.note}>
            This photo isn’t on your phone right now.
          </Text>
        </ToneContext>
      )}
      <PhotoImage
        assetId={assetId}
        testID={`large photo ${assetId}`}
        priority={isCurrent ? 'high' : 'low'}
        onError={() => setLateId(assetId)}
        onDisplay={() => {
          setDrawnId(assetId);
          onDisplay?.();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    backgroundColor: colors.raised,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  note: { padding: spacing.sm },
});
