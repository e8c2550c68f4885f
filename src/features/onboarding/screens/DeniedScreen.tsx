import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Headline } from '@/components/ui/Headline';
import { Text } from '@/components/ui/Text';
import {
  useLibraryAccess,
  useOpenSystemSettings,
  useRequestAccess,
} from '@/features/indexing/api/indexing.queries';
import { spacing } from '@/lib/tokens';

import { FLOW_BUTTON, FlowPage } from '../components/FlowPage';
import { Shoreline } from '../components/Shoreline';

export function DeniedScreen(): ReactNode {
  const { canAsk } = useLibraryAccess();
  const requestAccess = useRequestAccess();
  const openSettings = useOpenSystemSettings();
  return (
    <FlowPage
      foot={
        <>
          <Button label="Open Settings" onPress={openSettings} style={FLOW_BUTTON} />
          {canAsk && <Button kind="plain" label="Ask me again" onPress={requestAccess} />}
        </>
      }
    >
      <Shoreline isEmpty />
      <Headline
        stacked
        size={34}
        title={{ lead: 'Tideline can’t see', accent: 'your photos yet.' }}
      />
      <Text color="secondary" style={styles.text}>
        Allow photo access in Settings, then come back. Your photos stay on this device.
      </Text>
    </FlowPage>
  );
}

const styles = StyleSheet.create({ text: { marginTop: spacing.md } });
