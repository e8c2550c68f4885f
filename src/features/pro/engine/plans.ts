import type { Plan } from '@/services/billing';

interface PlanText {
  name: string;
  billing: string;
  button(price: string): string;
  terms(price: string): string;
}

export const PLANS: Record<Plan, PlanText> = {
  quarterly: {
    name: 'Quarterly',
    billing: 'Billed every 3 months',
    button: (price) => `Subscribe for ${price} a quarter`,
    terms: (price) => `Renews at ${price} every 3 months until you cancel in your store account.`,
  },
  lifetime: {
    name: 'Lifetime',
    billing: 'One-time purchase',
    button: (price) => `Buy for ${price}`,
    terms: (price) => `One payment of ${price}. Nothing renews.`,
  },
};
