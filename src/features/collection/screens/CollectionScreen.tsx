import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { DiscButton } from '@/components/ui/DiscButton';
import { FadeIn } from '@/components/ui/FadeIn';
import { Message } from '@/components/ui/Message';
import { Pending } from '@/components/ui/Pending';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useListing } from '@/features/photos/api/photos.queries';
import { PhotoGrid } from '@/features/photos/components/PhotoGrid';
import { useSortInDrift } from '@/features/pro/hooks/useSortInDrift';
import { fullDate, monthAndDate, weekdayName } from '@/lib/dayLabels';
import { yearOf } from '@/lib/days';
import type { StackProps } from '@/lib/routes';
import { colors, shade, spacing, TOUCH_TARGET } from '@/lib/tokens';
import { titleText } from '@/lib/words';

import { CollectionCover } from '../components/CollectionCover';

export function CollectionScreen({ navigation, route }: StackProps<'Collection'>): ReactNode {
  const { title, filter } = route.params;
  const insets = useSafeAreaInsets();
  const coverHeight = useSafeAreaFrame().height / 2;
  const query = useListing({ surface: 'home', filter, groupBy: 'day' });
  const sortInDrift = useSortInDrift();
  const [isPastCover, setIsPastCover] = useState(false);

  const days = Object.keys(query.data?.counts ?? {});
  const firstDay = days.at(0);
  const lastDay = days.at(-1);
  if (!query.data || !firstDay || !lastDay) {
    return (
      <Screen clears="both">
        <TopBar title={titleText(title)} />
        {query.data ? (
          <Message
            icon="eye-off-outline"
            title="No photos to show"
            text="They are hidden, marked for deletion or no longer in your library."
          />
        ) : (
          <Pending what="these photos" query={query} />
        )}
      </Screen>
    );
  }

  const dateLabel = yearOf(firstDay) === yearOf(lastDay) ? monthAndDate : fullDate;
  return (
    <Screen clears="bottom" statusTone={isPastCover ? 'light' : 'dark'}>
      <PhotoGrid
        query={query}
        groupBy="day"
        headingOf={(day) => `${weekdayName(day)}, ${dateLabel(day)}`}
        ListHeaderComponent={
          <CollectionCover
            {...route.params}
            listed={query.data}
            span={{ firstDay, lastDay }}
            height={coverHeight}
          />
        }
        onScroll={({ nativeEvent }) =>
          setIsPastCover(nativeEvent.contentOffset.y > coverHeight - insets.top - TOUCH_TARGET)
        }
      />
      <Button
        icon="albums-outline"
        label="Sort in Drift"
        onPress={() => sortInDrift({ title: titleText(title), filter })}
        style={styles.sort}
      />
      {isPastCover ? (
        <FadeIn style={[styles.bar, { paddingTop: insets.top }]}>
          <TopBar title={titleText(title)} />
        </FadeIn>
      ) : (
        <View style={[styles.back, { top: insets.top + spacing.xs }]}>
          <DiscButton
            icon="chevron-back"
            iconColor={colors.white}
            label="Back"
            discStyle={styles.backDisc}
            onPress={navigation.goBack}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sort: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  bar: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.white },
  back: { position: 'absolute', left: spacing.lg },
  backDisc: { backgroundColor: shade(0.55) },
});
