import { DAY, HOUR, SECOND } from '@/lib/time';

import type { DevControls } from '../devKit';

const CLOCK_MOVES = { '+1 hour': HOUR, '+1 day': DAY, '+8 days': 8 * DAY, '−1 day': -DAY };
const SLOW_STORE = 3 * SECOND;

interface PanelButton {
  label: string;
  isOn?: boolean;
  run(): unknown;
}

/** The dev panel's buttons, by the title of their row. */
export function panelRows({
  billing,
  appState,
  moveClock,
  setAccess,
  reset,
}: DevControls): Record<string, PanelButton[]> {
  return {
    App: [
      { label: 'Leave and return', run: () => appState.leaveAndReturn() },
      { label: 'Reset', run: reset },
    ],
    Clock: Object.entries(CLOCK_MOVES).map(([label, milliseconds]) => ({
      label,
      run() {
        moveClock(milliseconds);
        appState.leaveAndReturn();
      },
    })),
    'Photo access': (['full', 'limited', 'denied'] as const).map((level) => ({
      label: level,
      run() {
        setAccess(level);
        appState.leaveAndReturn();
      },
    })),
    'Plan owned': ([null, 'quarterly', 'lifetime'] as const).map((plan) => ({
      label: plan ?? 'none',
      isOn: (billing.owned?.plan ?? null) === plan,
      run: () => billing.setPlan(plan),
    })),
    'Purchases end as': (['purchased', 'cancelled', 'failed', 'pending'] as const).map(
      (outcome) => ({
        label: outcome,
        isOn: billing.outcome === outcome,
        run: () => (billing.outcome = outcome),
      }),
    ),
    'The store is': [
      {
        label: 'unreachable',
        isOn: !billing.isReachable,
        run: () => (billing.isReachable = !billing.isReachable),
      },
      {
        label: 'slow',
        isOn: billing.delayMilliseconds > 0,
        run: () => (billing.delayMilliseconds = SLOW_STORE - billing.delayMilliseconds),
      },
    ],
  };
}
