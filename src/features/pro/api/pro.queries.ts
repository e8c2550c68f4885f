import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { createContext } from 'react';
import { create, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { assetIdsOf } from '@/features/photos/engine/photo';
import { inTime } from '@/lib/async';
import { useStackNavigation } from '@/lib/routes';
import { SECOND } from '@/lib/time';
import { useRequiredContext } from '@/lib/useRequiredContext';
import type { Product } from '@/services/billing';
import { useServices } from '@/services/context';

import { readShowcase } from './showcase.api';
import { isUnlocked, type Access } from '../engine/entitlement';
import { STORE_PATIENCE, type Membership } from '../store/membership';

/** A payer back after a week away is locked until the store answers, which is usually at once. */
const WAIT_FOR_STORE = 2 * SECOND;

export const MembershipContext = createContext<Membership | null>(null);

/** What the user was trying to do when the Paywall opened. */
export const useBlockedAction = create<{ resume: (() => void) | null }>(() => ({ resume: null }));

export function useMembership(): Membership {
  return useRequiredContext(MembershipContext);
}

export function useAccess(): Access {
  return useStore(
    useMembership().store,
    useShallow((state) => state.access),
  );
}

export function useIsUnlocked(): boolean {
  return isUnlocked(useAccess());
}

/** The one gate for Pro actions. It runs the action now, or after a purchase on the Paywall. */
export function useProGate(): (action: () => void) => void {
  const membership = useMembership();
  const navigation = useStackNavigation();

  async function gate(action: () => void): Promise<void> {
    const { status } = membership.tick();
    if (status === 'unknown' || status === 'unconfirmed') {
      await inTime(membership.recheck(), WAIT_FOR_STORE).catch(noop);
    }
    if (isUnlocked(membership.store.getState().access)) return action();
    useBlockedAction.setState({ resume: action });
    navigation.navigate('Paywall');
  }
  return (action) => void gate(action);
}

export function useProducts(): UseQueryResult<Product[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['products'],
    queryFn: () => inTime(billing.getProducts(), STORE_PATIENCE),
    gcTime: 0,
  });
}

export function useShowcaseIds(count: number): string[] {
  const services = useServices();
  const { data = [] } = useQuery({
    queryKey: ['showcase', count],
    queryFn: () => readShowcase(services, count),
    gcTime: 0,
  });
  return assetIdsOf(data);
}

export function useOpenSubscriptions(): () => void {
  const { billing, links } = useServices();
  return useMutation({
    mutationFn: () => links.open(billing.manageUrl),
    meta: { failure: 'Couldn’t open your subscriptions.' },
  }).mutate;
}
