import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { FadeIn } from '@/components/ui/FadeIn';
import { Text } from '@/components/ui/Text';
import { LargePhoto } from '@/features/photos/components/LargePhoto';
import { spacing } from '@/lib/tokens';
import { dotted } from '@/lib/words';

import type { LayoutProps } from './layoutProps';

const PARALLAX = 0.33;
const TITLE_TRAVEL = 48;

interface PartProps {
  page: LayoutProps;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function PagePhoto({ page, style }: PartProps): ReactNode {
  return (
    <LargePhoto
      assetId={page.photo.assetId}
      isCurrent={page.isCurrent}
      onDisplay={page.onDisplay}
      style={style}
    />
  );
}

/** Fills the page, and slides more slowly than it. */
export function Parallax({ page: { offset, frame }, children }: PartProps): ReactNode {
  const travel = frame.width * PARALLAX;
  const lag = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() * travel }] }));
  return <Animated.View style={[StyleSheet.absoluteFill, lag]}>{children}</Animated.View>;
}

export function Stage({ page, style, children }: PartProps): ReactNode {
  return <View style={[styles.stage, page.frame.stage, style]}>{children}</View>;
}

/** Eases in as its page arrives, and leaves the photo alone as the panel is pulled away. */
export function Titling({ page: { offset, pull }, style, children }: PartProps): ReactNode {
  const arrival = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(1, Math.abs(offset.get()) * 1.4 + pull.get() / TITLE_TRAVEL),
    transform: [{ translateX: offset.get() * -TITLE_TRAVEL }],
  }));
  return (
    <FadeIn rise={8} style={styles.titling}>
      <Animated.View style={[style, arrival]}>{children}</Animated.View>
    </FadeIn>
  );
}

/** Sized to the frame already, so the system's text size leaves it alone. */
export function DisplayText({
  font,
  size,
  lineHeight,
  style,
  children,
}: {
  font: string;
  size: number;
  /** In ems. */
  lineHeight: number;
  style?: StyleProp<TextStyle>;
  children: ReactNode;
}): ReactNode {
  return (
    <Text
      allowFontScaling={false}
      style={[{ fontFamily: font, fontSize: size, lineHeight: size * lineHeight }, style]}
    >
      {children}
    </Text>
  );
}

export function DateLine({
  page,
  textStyle,
}: {
  page: LayoutProps;
  textStyle?: TextStyle;
}): ReactNode {
  return (
    <Text variant="smallMedium" confined style={textStyle}>
      {dotted(page.date, page.age)}
    </Text>
  );
}

/** The date at the left and the age at the right, under a rule. */
export function DateRule({
  page,
  ruleColor,
  textStyle,
}: {
  page: LayoutProps;
  ruleColor: string;
  textStyle?: TextStyle;
}): ReactNode {
  return (
    <View style={[styles.dateRule, { borderColor: ruleColor }]}>
      <Text variant="capitals" confined style={textStyle}>
        {page.date}
      </Text>
      <Text variant="capitals" confined style={textStyle}>
        {page.age}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
  titling: { alignSelf: 'stretch', paddingHorizontal: spacing.lg },
  dateRule: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
