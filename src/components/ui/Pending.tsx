import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { adviceFor } from '@/lib/errors';
import { spacing } from '@/lib/tokens';

import { Button } from './Button';
import { FadeIn } from './FadeIn';
import { Message } from './Message';
import { usePalette } from './tone';

/** Most answers come sooner than this, and a spinner would only flicker. */
const SPINNER_DELAY = 300;

interface Props {
  /** Ends the sentence "Couldn't load…". */
  what: string;
  query: { error: unknown; refetch(): unknown };
}

/** Stands in for data that is still loading or has failed to. */
export function Pending({ what, query }: Props): ReactNode {
  if (!query.error) return <Spinner />;
  return (
    <Message
      icon="alert-circle-outline"
      title={`Couldn’t load ${what}`}
      text={adviceFor(query.error)}
    >
      <Button label="Try again" onPress={() => void query.refetch()} />
    </Message>
  );
}

export function Spinner(): ReactNode {
  const palette = usePalette();
  return (
    <FadeIn delay={SPINNER_DELAY} style={styles.center}>
      <ActivityIndicator aria-label="Loading" color={palette.secondary} />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  center: { flexGrow: 1, padding: spacing.xl, alignItems: 'center', justifyContent: 'center' },
});
