export const ACTIONS = ['keep', 'favorite', 'skip', 'markDelete'] as const;
export type Action = (typeof ACTIONS)[number];

export const ACTION_LABELS: Record<Action, string> = {
  keep: 'Keep',
  favorite: 'Favorite',
  skip: 'Skip',
  markDelete: 'To Review',
};

export interface Decision {
  assetId: string;
  action: Action;
}

/** Steps between two summaries. */
export const ROUND_SIZE = 20;
