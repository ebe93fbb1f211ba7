import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '../../../components';
import { spacing } from '../../../theme';

/** A heading above share cards. Renders nothing if `children` is empty. */
export function ShareSection({ title, children }: { title: string; children: ReactElement[] }) {
  if (children.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <View style={styles.cards}>{children}</View>
    </Section>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
