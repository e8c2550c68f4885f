import { create } from 'zustand';

/** The photo in the full-screen viewer, or null while that is closed. The hero follows it. */
export const useViewing = create<{ assetId: string | null }>(() => ({ assetId: null }));
