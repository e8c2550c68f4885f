import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useDerivedValue, useReducedMotion, type SharedValue } from 'react-native-reanimated';

import { ToneContext } from '@/components/ui/tone';
import { ageLabel, fullDate } from '@/lib/dayLabels';
import type { Day } from '@/lib/days';
import { useStackNavigation } from '@/lib/routes';
import { spokenActions, type SpokenAction } from '@/lib/spokenActions';
import { titleText } from '@/lib/words';

import { HERO_LAYOUTS, toneOf } from './layouts';
import type { HeroPage } from '../engine/heroPages';
import type { HeroFrame } from './layouts/layoutProps';

interface Props {
  page: HeroPage;
  index: number;
  position: SharedValue<number>;
  pull: SharedValue<number>;
  today: Day;
  frame: HeroFrame;
  isCurrent: boolean;
  actions: SpokenAction[];
  onDisplay(): void;
}

export function HeroPageView({
  page,
  index,
  position,
  today,
  actions,
  ...layoutProps
}: Props): ReactNode {
  const navigation = useStackNavigation();
  const isStill = useReducedMotion();
  const offset = useDerivedValue(() => (isStill ? 0 : position.get() - index));
  const { Layout } = HERO_LAYOUTS[page.layout];
  const { assetId, day } = page.photo;

  return (
    <ToneContext value={toneOf(page)}>
      <Pressable
        role="button"
        aria-label={`Featured photo, ${titleText(page.title)}, ${fullDate(day)}`}
        testID={`${page.layout} layout`}
        onPress={() => navigation.navigate('Detail', { assetId })}
        style={styles.page}
        {...spokenActions(actions)}
      >
        <Layout
          {...page}
          {...layoutProps}
          offset={offset}
          date={fullDate(day)}
          age={ageLabel(day, today)}
        />
      </Pressable>
    </ToneContext>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
