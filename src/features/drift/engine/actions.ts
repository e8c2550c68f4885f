export type Action = 'keep' | 'skip' | 'favorite' | 'markDelete';

export interface Decision {
  assetId: string;
  action: Action;
}

/** Steps between two summaries. */
export const ROUND_SIZE = 20;
