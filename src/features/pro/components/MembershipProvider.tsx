import { useEffect, useState, type ReactNode } from 'react';

import { useServices, watchTime } from '@/services/context';

import { MembershipContext } from '../api/pro.queries';
import { createMembership } from '../store/membership';

/** Checks access at launch, on each foreground and on store events, holding up no screen. */
export function MembershipProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [membership] = useState(() => createMembership(services));

  useEffect(() => {
    const recheck = (): void => void membership.recheck();
    recheck();
    const stops = [
      services.billing.subscribe(recheck),
      services.lifecycle.onForeground(recheck),
      watchTime(services, membership.tick),
    ];
    return () => stops.forEach((stop) => stop());
  }, [membership, services]);

  return <MembershipContext value={membership}>{children}</MembershipContext>;
}
