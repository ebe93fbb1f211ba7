import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, type IllustrationName, Screen } from '../../../components';
import { spacing } from '../../../theme';

interface ResultScreenProps extends PropsWithChildren {
  title: string;
  illustration: IllustrationName;
  heading: string;
  message?: string;
  footer?: ReactNode;
}

/** Centres the outcome of an export or a restore, with `children` directly below its message. */
export function ResultScreen({
  title,
  illustration,
  heading,
  message,
  footer,
  children,
}: ResultScreenProps) {
  return (
    <Screen title={title} footer={footer}>
      <View style={styles.result}>
        <EmptyState illustration={illustration} title={heading} message={message} />
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  result: { marginVertical: 'auto', gap: spacing.md },
});
