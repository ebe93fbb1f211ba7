import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useVisibleErrorReport } from '../../hooks/visibleErrors';
import { radii, spacing, useThemedStyles, type AppTheme } from '../../theme';
import type { IconName } from '../basic/Icon';
import { InlineIcon } from '../basic/InlineIcon';
import { Text } from '../basic/Text';
import { useAnnouncement } from '../feedback/useAnnouncement';

export interface FieldProps {
  label: string;
  icon?: IconName;
  hint?: string | null;
  /** Replaces the hint. */
  error?: string | null;
  isLabelHidden?: boolean;
}

export function FieldError({ message, id }: { message?: string | null; id?: string }) {
  const styles = useThemedStyles(createStyles);
  useVisibleErrorReport(Boolean(message));
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View role="alert" id={id} style={styles.error}>
      <InlineIcon name="alert-circle" color="error" size={16} textVariant="captionStrong" />
      <Text variant="captionStrong" color="error" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

/** The label, outline and message around an input. */
export function Field({
  label,
  icon,
  hint,
  error,
  isLabelHidden = false,
  isFocused = false,
  messageId,
  children,
}: PropsWithChildren<FieldProps & { isFocused?: boolean; messageId?: string }>) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          Boolean(error) && [styles.invalidBox, isFocused && styles.focusedInvalidBox],
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <InlineIcon name={icon} size={20} color={isFocused ? 'primary' : 'onSurfaceVariant'} />
          </View>
        )}
        {children}
      </View>
      <FieldError id={messageId} message={error} />
      {hint && !error ? (
        <Text id={messageId} variant="caption" color="onSurfaceVariant" style={styles.hint}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    field: { gap: 6 },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 52,
      borderWidth: 1,
      borderRadius: radii.input,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    invalidBox: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
    focusedInvalidBox: { boxShadow: `0 0 0 2px ${colors.error}` },
    icon: { marginLeft: 14, marginRight: -spacing.xs },
    hint: { paddingHorizontal: spacing.xs },
    error: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
    errorText: { flex: 1 },
  });
