import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Illustration, type IllustrationName, Screen, Text } from '../../../components';
import { spacing } from '../../../theme';
import type { Onboarding } from '../hooks/useOnboarding';

/** In points at a font scale of 1. */
const ILLUSTRATION_MIN_HEIGHT = 600;

export interface StepProps {
  onboarding: Onboarding;
}

interface StepLayoutProps extends PropsWithChildren {
  title: string;
  message: string;
  illustration?: IllustrationName;
  onBack: () => void;
  actions?: ReactNode;
  footer?: ReactNode;
}

export function StepLayout({ title, message, illustration, children, ...frame }: StepLayoutProps) {
  const { height, fontScale } = useWindowDimensions();
  return (
    <Screen body="form" {...frame}>
      <View style={styles.heading}>
        {illustration && height / fontScale >= ILLUSTRATION_MIN_HEIGHT && (
          <View style={styles.illustration}>
            <Illustration name={illustration} size={128} />
          </View>
        )}
        <Text variant="display" align="center" isHeading>
          {title}
        </Text>
        <Text variant="bodyLarge" color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginBottom: spacing.sm },
  illustration: { alignItems: 'center' },
});
