import type { ReactNode } from 'react';

import { TextButton } from '@/components/ui/TextButton';
import { useStackNavigation } from '@/lib/routes';

export function LegalLinks(): ReactNode {
  const navigation = useStackNavigation();
  return (
    <>
      <TextButton label="Terms" onPress={() => navigation.navigate('Legal', { page: 'terms' })} />
      <TextButton
        label="Privacy"
        onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
      />
    </>
  );
}
