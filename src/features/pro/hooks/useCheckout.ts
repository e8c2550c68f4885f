import type { Toast } from '@/components/ui/toast';
import { inTime, PROMPT_PATIENCE } from '@/lib/async';
import { useExclusiveAction, type ExclusiveAction } from '@/lib/useExclusiveAction';
import type { Plan, PurchaseResult } from '@/services/billing';
import { useServices } from '@/services/context';

import { useMembership } from '../api/pro.queries';
import { PLANS } from '../engine/plans';

export type Receipt = Pick<Toast, 'kind' | 'message'>;

const PURCHASE_RECEIPTS: Record<PurchaseResult['status'], Receipt | null> = {
  purchased: { kind: 'success', message: 'Welcome to Tideline Pro.' },
  pending: {
    kind: 'note',
    message: 'Your purchase is waiting for approval. Pro starts as soon as it goes through.',
  },
  failed: {
    kind: 'failure',
    message: 'The purchase didn’t go through, and nothing has changed. Please try again.',
  },
  cancelled: null,
};

const UNREACHABLE: Receipt = {
  kind: 'failure',
  message: 'Couldn’t reach the store. Check your connection and try again.',
};

/** Buys a plan or restores one, and says how that went. A cancel says nothing. */
export function useCheckout(
  onReceipt: (receipt: Receipt) => void,
): ExclusiveAction<Plan | 'restore'> {
  const { lifecycle } = useServices();
  const membership = useMembership();

  async function checkOut(order: Plan | 'restore'): Promise<Receipt | null> {
    if (order !== 'restore') return PURCHASE_RECEIPTS[(await membership.purchase(order)).status];
    const owned = await membership.restore();
    return owned
      ? { kind: 'success', message: `Restored: Tideline Pro, ${PLANS[owned.plan].name}.` }
      : { kind: 'note', message: 'No purchase was found for this store account.' };
  }

  return useExclusiveAction(async (order) => {
    const receipt = await lifecycle
      .duringPrompt(() => inTime(checkOut(order), PROMPT_PATIENCE))
      .catch(() => UNREACHABLE);
    if (receipt) onReceipt(receipt);
  });
}
