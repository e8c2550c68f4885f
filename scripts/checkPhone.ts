import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkBundles } from './phone/bundles';
import { checkNativeProjects } from './phone/nativeProjects';

// What can be known about the phone builds without Xcode or the Android SDK. Nothing is compiled.
const scratch = realpathSync(mkdtempSync(join(tmpdir(), 'tideline-')));
try {
  checkNativeProjects(join(scratch, 'project'));
  checkBundles(join(scratch, 'bundles'));
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
