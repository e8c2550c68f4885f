import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

const LONGEST_WAIT = 1500;

/** The first screen lifts the splash once it has something to show, or has kept it long enough. */
export function useHideSplash(isDrawn: boolean): void {
  useEffect(() => {
    const timer = setTimeout(() => hide(), isDrawn ? 0 : LONGEST_WAIT);
    return () => clearTimeout(timer);
  }, [isDrawn]);
}
