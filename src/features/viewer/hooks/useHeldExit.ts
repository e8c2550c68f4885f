import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useStackNavigation } from '@/lib/routes';

/** Puts off leaving the screen, by whatever way, until `isHeld` ends. */
export function useHeldExit(isHeld: boolean): void {
  const navigation = useStackNavigation();
  const [exit, setExit] = useState<NavigationAction>();
  usePreventRemove(isHeld, ({ data }) => setExit(data.action));
  useEffect(() => {
    if (exit && !isHeld) navigation.dispatch(exit);
  }, [exit, isHeld, navigation]);
}
