import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

/** Unlike the app's theme on purpose, so that nobody takes the controls for part of the product. */
export const DEV_COLORS = {
  surface: '#1F2430',
  button: '#39425A',
  text: '#FFFFFF',
  mutedText: '#B9C0D4',
  accent: '#FFD166',
};

export function DevSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.section}>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function DevText({ children }: PropsWithChildren) {
  return (
    <Text selectable style={styles.text}>
      {children}
    </Text>
  );
}

export function DevButtonRow({ children }: PropsWithChildren) {
  return <View style={styles.buttonRow}>{children}</View>;
}

export function DevButton({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={styles.buttonLabel}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  title: { color: DEV_COLORS.accent, fontSize: 15, fontWeight: '700' },
  text: { color: DEV_COLORS.mutedText, fontSize: 13, lineHeight: 18 },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: 10,
    backgroundColor: DEV_COLORS.button,
  },
  pressed: { opacity: 0.6 },
  buttonLabel: { color: DEV_COLORS.text, fontSize: 14, fontWeight: '600', textAlign: 'center' },
});
