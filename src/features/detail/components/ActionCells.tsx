import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useToggleFavorite, useToggleMark } from '@/features/photos/api/decisions.queries';
import { useSetInWidget, useWidgetPhotos } from '@/features/photos/api/widgetChoice.queries';
import type { Photo } from '@/features/photos/engine/photo';
import { useIsUnlocked, useProGate } from '@/features/pro/api/pro.queries';
import { useStackNavigation } from '@/lib/routes';
import { colors, palettes, spacing } from '@/lib/tokens';

export function ActionCells({ photo }: { photo: Photo }): ReactNode {
  const { assetId, isFavorite, isMarked } = photo;
  const navigation = useStackNavigation();
  const gate = useProGate();
  const toggleFavorite = useToggleFavorite({ mayJoinWidget: useIsUnlocked() });
  const toggleMark = useToggleMark();
  const setInWidget = useSetInWidget();
  const isInWidget = useWidgetPhotos().data?.some((chosen) => chosen.assetId === assetId) ?? false;

  return (
    <View style={styles.cells}>
      <Cell
        icon={isFavorite ? 'heart' : 'heart-outline'}
        iconColor={isFavorite ? colors.heart : undefined}
        label="Favorite"
        isOn={isFavorite}
        onPress={() => toggleFavorite(photo)}
      />
      <Cell
        icon={isInWidget ? 'grid' : 'grid-outline'}
        label={isInWidget ? 'In Widget' : 'Add to Widget'}
        isOn={isInWidget}
        onPress={() => gate(() => setInWidget({ assetId, isWanted: !isInWidget }))}
      />
      <Cell
        icon="image-outline"
        label="Make Card"
        onPress={() => gate(() => navigation.navigate('CardEditor', { assetId }))}
      />
      {isMarked ? (
        <Cell icon="arrow-undo-outline" label="Remove Mark" onPress={() => toggleMark(photo)} />
      ) : (
        <Cell
          icon="trash-outline"
          color="danger"
          label="Mark for Delete"
          onPress={() => toggleMark(photo)}
        />
      )}
    </View>
  );
}

interface CellProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isOn?: boolean;
  color?: 'text' | 'danger';
  iconColor?: string;
}

function Cell({ icon, label, onPress, isOn, color = 'text', iconColor }: CellProps): ReactNode {
  return (
    <Tappable aria-selected={isOn} onPress={onPress} style={styles.cell}>
      <Icon name={icon} color={iconColor ?? palettes.light[color]} />
      <Text variant="label" color={color} centered confined>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cells: {
    marginRight: -1,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palettes.light.hairline,
    flexDirection: 'row',
  },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRightWidth: 1,
    borderColor: palettes.light.hairline,
    alignItems: 'center',
    gap: 6,
  },
});
