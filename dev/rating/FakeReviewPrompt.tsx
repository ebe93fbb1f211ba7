import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import type { ReviewPrompt } from '../../src/platform/types';
import { DEV_COLORS, DevButton, DevSection, DevText } from '../controls/controlParts';

const useIsPromptVisible = create<boolean>(() => false);

/** Stands in for the store's dialog, which the stores do not show in a development build. */
export const fakeReviewPrompt: ReviewPrompt = {
  requestReview() {
    useIsPromptVisible.setState(true);
    return Promise.resolve();
  },
};

export function FakeReviewPrompt() {
  if (!useIsPromptVisible()) {
    return null;
  }
  return (
    <View style={styles.card}>
      <DevSection title="Store rating prompt">
        <DevText>A release build on a phone asks the store for its rating dialog now.</DevText>
        <DevButton label="Dismiss prompt" onPress={() => useIsPromptVisible.setState(false)} />
      </DevSection>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    top: '35%',
    alignSelf: 'center',
    width: 300,
    padding: 16,
    borderRadius: 16,
    backgroundColor: DEV_COLORS.surface,
  },
});
