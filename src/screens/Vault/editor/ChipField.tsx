import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { ChipRow, Text } from '../../../components';

export function ChipField({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View role="group" aria-label={label}>
      <Text variant="label">{label}</Text>
      <ChipRow isWrapped>{children}</ChipRow>
    </View>
  );
}
