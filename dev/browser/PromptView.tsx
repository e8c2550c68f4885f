import { colors, palettes, radii, shade, spacing } from '@/lib/tokens';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { usePrompt } from './prompts';

const IMAGE_STYLE = { maxWidth: 238, maxHeight: 280, margin: '0 auto 16px' };

export function PromptView(): ReactNode {
  const { prompt } = usePrompt();
  if (!prompt) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View role="alertdialog" style={styles.box}>
        <Text style={styles.question}>{prompt.question}</Text>
        {!!prompt.imageUri && (
          <img src={prompt.imageUri} alt="The exported file" style={IMAGE_STYLE} />
        )}
        {prompt.answers.map(({ label, choose }) => (
          <Pressable key={label} role="button" onPress={choose} style={styles.answer}>
            <Text style={styles.label}>{label}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: shade(0.45), alignItems: 'center', justifyContent: 'center' },
  box: { width: 270, borderRadius: radii.lg, backgroundColor: colors.fill },
  question: { padding: spacing.lg, fontSize: 16, fontWeight: '600', textAlign: 'center' },
  answer: { padding: spacing.md, borderTopWidth: 1, borderColor: palettes.light.outline },
  label: { fontSize: 16, textAlign: 'center' },
});
