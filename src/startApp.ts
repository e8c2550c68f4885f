import type { QueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { loadAsync } from 'expo-font';

import { showFailure } from './components/ui/toast';
import { accessQuery } from './features/indexing/api/indexing.queries';
import { settingsQuery } from './features/preferences/api/settings.queries';
import { startVisit } from './features/recommendations/api/today.api';
import { inTime } from './lib/async';
import { FONT_FILES } from './lib/fontFiles';
import { createQueryClient } from './lib/queries';
import { createLifecycle } from './services/lifecycle';
import type { Runtime, Services } from './services/services';

export interface StartedApp {
  runtime: Runtime;
  client: QueryClient;
}

/** All that happens behind the splash. It waits for no scan and no store. */
export async function startApp(services: Services): Promise<StartedApp> {
  const client = createQueryClient(showFailure);
  const [db] = await inTime(
    Promise.all([
      services.openDatabase(),
      loadAsync(FONT_FILES),
      client.fetchQuery(accessQuery(services.library)),
    ]),
  );
  const runtime = { ...services, db, lifecycle: createLifecycle(services.appState) };
  await client.fetchQuery(settingsQuery(db));
  // A launch is a foreground. If this fails, Home shows what it had, or says why it can't.
  await startVisit(runtime).catch(noop);
  return { runtime, client };
}
