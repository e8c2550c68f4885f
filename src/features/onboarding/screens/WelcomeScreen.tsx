import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Headline } from '@/components/ui/Headline';
import { Text } from '@/components/ui/Text';
import { useRequestAccess } from '@/features/indexing/api/indexing.queries';

import { FLOW_BUTTON, FlowPage } from '../components/FlowPage';
import { Point } from '../components/Point';
import { Shoreline } from '../components/Shoreline';

export function WelcomeScreen(): ReactNode {
  const requestAccess = useRequestAccess();
  return (
    <FlowPage
      foot={
        <>
          <Button label="Continue" onPress={requestAccess} style={FLOW_BUTTON} />
          <Text variant="caption" color="secondary" centered confined>
            Next, your phone asks for photo access.
          </Text>
        </>
      }
    >
      <Shoreline />
      <Headline
        stacked
        size={34}
        title={{ lead: 'Your own photos,', accent: 'different every day.' }}
      />
      <View style={styles.points}>
        <Point
          icon="sunny-outline"
          title="Find the ones you forgot"
          text="A new collection from your past, each day."
        />
        <Point
          icon="lock-closed-outline"
          title="Only reads the library on this device"
          text="No account. Your photos are never uploaded."
        />
        <Point
          icon="time-outline"
          title="7 days free"
          text="Nothing is charged. After that, Drift, filters, cards, widgets and deleting need Pro."
        />
      </View>
    </FlowPage>
  );
}

const styles = StyleSheet.create({ points: { marginTop: 14 } });
