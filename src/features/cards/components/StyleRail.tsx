import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { haptics } from '@/lib/haptics';
import { colors, radii, spacing } from '@/lib/tokens';

import { CardView } from './CardView';
import { CARD_STYLES } from './styles';
import { CARD_STYLE_NAMES, type CardContent, type CardStyleName } from '../engine/card';

const SWATCH_ROOM = { width: 50, height: 50 };

interface Props {
  content: CardContent;
  chosen: CardStyleName;
  onChoose(style: CardStyleName): void;
}

export function StyleRail({ content, chosen, onChoose }: Props): ReactNode {
  return (
    <View role="radiogroup" style={styles.rail}>
      {CARD_STYLE_NAMES.map((name) => (
        <Tappable
          key={name}
          role="radio"
          aria-label={capitalize(name)}
          aria-checked={name === chosen}
          style={styles.option}
          onPress={() => {
            haptics.select();
            onChoose(name);
          }}
        >
          <View aria-hidden style={[styles.ring, name === chosen && styles.chosenRing]}>
            <View style={styles.swatch}>
              <CardView isSwatch layout={CARD_STYLES[name](content)} room={SWATCH_ROOM} />
            </View>
          </View>
          <Text
            variant={name === chosen ? 'captionStrong' : 'captionMedium'}
            color={name === chosen ? 'text' : 'secondary'}
            confined
          >
            {capitalize(name)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { flexDirection: 'row', justifyContent: 'space-between' },
  option: { alignItems: 'center', gap: spacing.xs },
  ring: { padding: 2, borderWidth: 2, borderColor: colors.white, borderRadius: radii.lg },
  chosenRing: { borderColor: colors.ink },
  swatch: {
    width: 62,
    height: 62,
    borderRadius: radii.md,
    backgroundColor: colors.fillStrong,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
