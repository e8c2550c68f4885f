import { expect, jest, test } from '@jest/globals';
import { delay } from 'es-toolkit';

import { oneAtATime } from './async';

test('calls made during a run share one further run', async () => {
  const job = jest.fn(() => delay(5));
  const run = oneAtATime(job);
  void run();
  await delay(0);

  await Promise.all([run(), run(), run()]);

  expect(job).toHaveBeenCalledTimes(2);
});
