import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Illustration, type IllustrationName, Screen, Text } from '../../../components';
import { spacing } from '../../../theme';
import type { Onboarding } from '../hooks/useOnboarding';

const ILLUSTRATION_MIN_HEIGHT = 640;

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
  const { height } = useWindowDimensions();
  return (
    <Screen body="form" {...frame}>
      <View style={styles.heading}>
        {illustration && height >= ILLUSTRATION_MIN_HEIGHT && (
          <Illustration name={illustration} size={128} />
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
  heading: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
});
