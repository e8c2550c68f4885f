import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { ToneContext } from '@/components/ui/tone';
import { NewerDatabaseError } from '@/db/migrate';
import { adviceFor } from '@/lib/errors';
import { useHideSplash } from '@/lib/useHideSplash';

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  useHideSplash(true);
  const words =
    error instanceof NewerDatabaseError
      ? {
          title: 'Update Tideline',
          text: 'Your data was saved by a newer version, and is untouched. Update the app to open it.',
        }
      : {
          title: 'Something went wrong',
          text: `Your photos and everything that you sorted are safe. ${adviceFor(error)}`,
        };
  return (
    <ToneContext value="dark">
      <StatusBar style="light" />
      <Message icon="alert-circle-outline" {...words}>
        <Button label="Try again" onPress={resetErrorBoundary} />
      </Message>
    </ToneContext>
  );
}
