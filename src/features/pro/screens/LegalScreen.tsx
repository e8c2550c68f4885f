import { Fragment, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import type { StackProps } from '@/lib/routes';
import { spacing } from '@/lib/tokens';

import { LEGAL_PAGES } from '../engine/legal';

export function LegalScreen({ route }: StackProps<'Legal'>): ReactNode {
  const { title, sections } = LEGAL_PAGES[route.params.page];
  return (
    <Screen clears="both">
      <TopBar closes title={title} />
      <ScrollView contentContainerStyle={styles.page}>
        {sections.map(({ heading, text }) => (
          <Fragment key={heading}>
            <SectionTitle title={heading} />
            <Text>{text}</Text>
          </Fragment>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
});
