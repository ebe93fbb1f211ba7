import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, Button, ErrorNotice, Notice, showToast, Text } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { ShareView } from '../../../services/sharing/sharingTypes';
import { useSharingActions } from '../../../store/sharingStore';
import { useOwnVaultId } from '../../../store/vaultStore';
import { type AppTheme, radii, spacing, useThemedStyles } from '../../../theme';
import { useShareDirection } from '../hooks/useShareDirection';
import { isAwaitingRenewal } from '../shareGroups';
import { getPeerLabel } from '../text/shareText';

/** At a larger scale, a five-digit group wraps inside its column on a small phone. */
const MAX_DIGIT_FONT_SCALE = 1.4;

interface SafetyCodeSheetProps {
  share: ShareView;
  isVisible: boolean;
  onClose: () => void;
}

function CodeGrid({ fingerprint }: { fingerprint: string }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.grid}>
      {fingerprint.split(' ').map((digits, index) => (
        <Text
          key={index}
          variant="title"
          align="center"
          isTabular
          maxFontSizeMultiplier={MAX_DIGIT_FONT_SCALE}
          // A screen reader would otherwise read the group as one large number.
          aria-label={Array.from(digits).join(' ')}
          style={styles.digits}
        >
          {digits}
        </Text>
      ))}
    </View>
  );
}

export function SafetyCodeSheet({ share, isVisible, onClose }: SafetyCodeSheetProps) {
  const { t } = useTranslation();
  const { renewShare, setPeerVerified } = useSharingActions();
  const direction = useShareDirection(share);
  const isReadOnly = isAwaitingRenewal(share, useOwnVaultId());
  const [isMismatch, setIsMismatch] = useState(false);
  const name = getPeerLabel(share);
  const shareId = share.record.id;
  const fingerprint = share.keyFingerprint ?? '';
  const isRenewal = share.status === 'key_changed';

  const update = useAsyncAction(async (isVerified: boolean) => {
    await (isRenewal ? renewShare(shareId, fingerprint) : setPeerVerified(shareId, isVerified));
    onClose();
    showToast(t(isVerified ? 'sharing.code.verified' : 'sharing.code.unverified', { name }));
  });

  const actions = share.isVerified ? (
    <Button
      variant="tonal"
      label={t('sharing.code.unverify')}
      isBusy={update.isBusy}
      onPress={() => update.run(false)}
    />
  ) : (
    <>
      <Button
        icon="shield-check"
        label={t(isRenewal ? 'sharing.code.renew' : 'sharing.code.match')}
        isBusy={update.isBusy}
        isDisabled={isMismatch}
        onPress={() => update.run(true)}
      />
      <Button
        variant="text"
        isCompact
        label={t(isMismatch ? 'sharing.code.compareAgain' : 'sharing.code.mismatch')}
        onPress={() => setIsMismatch(!isMismatch)}
      />
    </>
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('sharing.code.title')}
      onClose={onClose}
      onDismissed={() => {
        setIsMismatch(false);
        update.clearError();
      }}
      footer={!isReadOnly && actions}
    >
      <Text color="onSurfaceVariant">
        {t(isReadOnly ? 'sharing.code.readToOwner' : 'sharing.code.instructions', { name })}
      </Text>
      <CodeGrid fingerprint={fingerprint} />
      {isMismatch && (
        <Notice tone="error" message={t(`sharing.code.mismatchAdvice.${direction}`, { name })} />
      )}
      <ErrorNotice message={update.errorMessage} />
    </BottomSheet>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    grid: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      rowGap: spacing.md,
      paddingVertical: spacing.xl,
      paddingHorizontal: spacing.xxl,
      borderRadius: radii.card,
      backgroundColor: colors.primaryContainer,
    },
    digits: { width: '50%', letterSpacing: 2, color: colors.onPrimaryContainer },
  });
