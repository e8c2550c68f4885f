import { useEffect, useEffectEvent } from 'react';

import { useSaveSettings, useSetting } from '@/features/preferences/api/settings.queries';
import { useStackNavigation } from '@/lib/routes';
import { useServices } from '@/services/context';

import { useMembership } from '../api/pro.queries';

/** Opens the Paywall unasked, once: at the first foreground after the trial has ended. */
export function useTrialEndNotice(): void {
  const { lifecycle } = useServices();
  const membership = useMembership();
  const navigation = useStackNavigation();
  const hasSeenTrialEnd = useSetting('hasSeenTrialEnd');
  const saveSettings = useSaveSettings();

  const tellIfEnded = useEffectEvent(() => {
    if (hasSeenTrialEnd || membership.store.getState().access.status !== 'ended') return;
    saveSettings({ hasSeenTrialEnd: true });
    navigation.navigate('Paywall');
  });

  useEffect(() => {
    // This joins the recheck that a launch or a foreground starts anyway, to wait for its answer.
    const check = (): void => void membership.recheck().then(() => tellIfEnded());
    check();
    return lifecycle.onForeground(check);
  }, [lifecycle, membership]);
}
