import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, BottomSheet, HeroCard, Icon, Text, Touchable } from '../../components';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useProfile } from '../../store/profileStore';
import { radii, spacing } from '../../theme';
import { NameForm } from './NameForm';
import { formatEmail } from '../../domain/text';

export function ProfileCard() {
  const { t } = useTranslation();
  const { displayName, email } = useProfile();
  const isNarrow = useIsNarrowLayout();
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);
  return (
    <>
      <Touchable
        aria-label={t('settings.profile.edit', { name: displayName })}
        onPress={() => setIsEditing(true)}
        style={styles.target}
      >
        <HeroCard>
          <View style={styles.row}>
            {!isNarrow && <Avatar name={displayName} size={56} />}
            <View style={styles.text}>
              <View style={styles.row}>
                <Text variant="header" color="onBrand" style={styles.text}>
                  {displayName}
                </Text>
                <Icon name="pencil-outline" color="onBrand" size={20} />
              </View>
              <Text variant="caption" color="onBrandMuted">
                {formatEmail(email)}
              </Text>
            </View>
          </View>
        </HeroCard>
      </Touchable>
      <BottomSheet
        isVisible={isEditing}
        title={t('settings.profile.sheetTitle')}
        onClose={closeSheet}
      >
        <NameForm currentName={displayName} onSaved={closeSheet} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radii.sheet },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
