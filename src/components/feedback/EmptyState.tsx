import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';
import { Text } from '../basic/Text';
import { Button, type LabeledAction } from '../buttons/Button';
import { Illustration, type IllustrationName } from '../illustrations/Illustration';

const LARGE_TEXT_ILLUSTRATION_SIZE = 96;

interface EmptyStateProps extends PropsWithChildren {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: LabeledAction;
}

export function EmptyState({ illustration, title, message, action, children }: EmptyStateProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, !isLargeText && styles.inset]}>
      <Illustration
        name={illustration}
        size={isLargeText ? LARGE_TEXT_ILLUSTRATION_SIZE : undefined}
      />
      <Text variant="header" align="center" isHeading>
        {title}
      </Text>
      {message ? (
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

export function NoResults({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="search"
      title={t('common.noResults')}
      message={t('common.noResultsHint')}
    >
      <Button variant="tonal" label={t('common.clear')} onPress={onClear} style={styles.action} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  inset: { maxWidth: 360, paddingHorizontal: spacing.lg },
  action: { minWidth: 200, marginTop: spacing.md },
});
