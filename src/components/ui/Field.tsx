import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, fonts, radii, spacing, TOUCH_TARGET } from '@/lib/tokens';

import { DiscButton } from './DiscButton';
import { Icon } from './Icon';
import { CONFINED_SCALE } from './Text';
import { usePalette } from './tone';

const SEARCH_KEYBOARD: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'search',
};

interface Props extends TextInputProps {
  'aria-label': string;
  value: string;
  onChangeText(text: string): void;
  /** Adds the magnifier and a way to clear the text. */
  searches?: boolean;
}

export function Field({ searches, ...props }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.field, { backgroundColor: palette.fill }]}>
      {searches && <Icon name="search-outline" size={18} color={palette.secondary} />}
      <TextInput
        maxFontSizeMultiplier={CONFINED_SCALE}
        placeholderTextColor={palette.secondary}
        style={[styles.input, { color: palette.text }]}
        {...(searches && SEARCH_KEYBOARD)}
        {...props}
      />
      {searches && props.value !== '' && (
        <DiscButton
          bare
          icon="close-circle"
          iconColor={colors.faint}
          label="Clear text"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingRight: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
