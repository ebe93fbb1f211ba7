import { type PropsWithChildren, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAccountStore } from '../../src/store/accountStore';
import { BillingControls } from '../billing/BillingControls';
import type { LocalEnvironment } from '../localEnvironment';
import { DEV_COLORS, DevButton, DevSection, DevText } from './controlParts';
import { TestLoginControls } from './TestLoginControls';
import { useMailedCode } from './useMailedCode';
import { verifiedCodeStore } from './verifiedCode';

interface DevControlsProps extends PropsWithChildren {
  environment: LocalEnvironment;
}

/** A tab narrower than the screens' gutter, which opens a panel. `children` are further sections. */
export function DevControls({ environment, children }: DevControlsProps) {
  const [isOpen, setIsOpen] = useState(false);
  const mailedCode = useMailedCode(environment.inboxUrl);
  const verifiedCode = useStore(verifiedCodeStore);
  const isOnboarding = useAccountStore(state => state.phase.name === 'onboarding');
  const insets = useSafeAreaInsets();
  const closePanel = () => setIsOpen(false);

  return (
    <>
      {isOnboarding && mailedCode?.isRecent && mailedCode.code !== verifiedCode && (
        <Text style={[styles.codeBanner, { marginTop: insets.top }]}>
          Mailed code: {mailedCode.code}
        </Text>
      )}
      <Pressable
        role="button"
        aria-label="Developer controls"
        hitSlop={{ left: 8 }}
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Text style={styles.tabLabel}>{'D\nE\nV'}</Text>
      </Pressable>
      <Modal transparent visible={isOpen} animationType="fade" onRequestClose={closePanel}>
        <View style={styles.backdrop}>
          <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
            <DevButton label="Close" onPress={closePanel} />
            <DevSection title="Latest sign-in code">
              <DevText>
                {mailedCode ? `${mailedCode.code}, mailed to ${mailedCode.email}` : 'None yet.'}
              </DevText>
            </DevSection>
            <TestLoginControls inboxUrl={environment.inboxUrl} onSignedIn={closePanel} />
            <BillingControls />
            {children}
          </ScrollView>
        </View>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    right: 0,
    top: '45%',
    width: 13,
    paddingVertical: 8,
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
    backgroundColor: DEV_COLORS.surface,
    opacity: 0.6,
  },
  tabLabel: { color: DEV_COLORS.text, fontSize: 8, fontWeight: '700', textAlign: 'center' },
  codeBanner: {
    position: 'absolute',
    // In the header, where it covers no field and no keyboard covers it.
    right: 16,
    top: 16,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 10,
    backgroundColor: DEV_COLORS.surface,
    color: DEV_COLORS.accent,
    fontWeight: '700',
    pointerEvents: 'none',
  },
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 64,
    backgroundColor: '#00000080',
  },
  panel: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 420,
    borderRadius: 16,
    backgroundColor: DEV_COLORS.surface,
  },
  panelContent: { gap: 20, padding: 16 },
});
