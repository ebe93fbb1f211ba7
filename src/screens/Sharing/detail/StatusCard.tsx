import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, type IconName, IconTile, Text } from '../../../components';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing, type Tone, useAppTheme } from '../../../theme';

interface StatusCardProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  texts: { title: string; message: string };
}

/** Explains a state of the share. `children` are the actions that change that state. */
export function StatusCard({ icon, tone, texts, children }: StatusCardProps) {
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  return (
    <Card style={tone === 'error' && { borderColor: colors.error }}>
      <View style={styles.heading}>
        {!isLargeText && <IconTile icon={icon} tone={tone} size={36} />}
        <Text variant="rowTitle" isHeading style={styles.title}>
          {texts.title}
        </Text>
      </View>
      <Text color="onSurfaceVariant">{texts.message}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
