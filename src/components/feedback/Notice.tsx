import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useVisibleErrorReport } from '../../hooks/visibleErrors';
import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '../../theme';
import { Icon, type IconName } from '../basic/Icon';
import { InlineIcon } from '../basic/InlineIcon';
import { Text } from '../basic/Text';
import { Touchable } from '../basic/Touchable';
import type { LabeledAction } from '../buttons/Button';
import { useAnnouncement } from './useAnnouncement';

export const STATUS_ICONS = {
  info: 'information-outline',
  neutral: 'information-outline',
  primary: 'shield-lock-outline',
  success: 'check-circle-outline',
  warning: 'alert-circle-outline',
  error: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof STATUS_ICONS;
  icon?: IconName;
  /** Makes the whole notice a button. Do not combine with `action`. */
  onPress?: () => void;
  action?: LabeledAction;
}

export function Notice({ message, title, tone = 'info', icon, onPress, action }: NoticeProps) {
  const { tones } = useAppTheme();
  const isAlert = tone === 'error' && !onPress;
  useVisibleErrorReport(tone === 'error');
  useAnnouncement(isAlert ? message : null);
  const noticeStyle = [styles.notice, { backgroundColor: tones[tone].background }];
  const content = (
    <>
      <View style={styles.icon}>
        <InlineIcon name={icon ?? STATUS_ICONS[tone]} tone={tone} size={20} />
      </View>
      <View style={styles.columns}>
        <View style={styles.text}>
          {title ? (
            <Text variant="rowTitle" tone={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant={onPress && !title ? 'label' : 'body'} tone={tone}>
            {message}
          </Text>
        </View>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" tone={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onPress && <Icon name="chevron-right" tone={tone} size={20} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={noticeStyle}>
      {content}
    </Touchable>
  ) : (
    <View role={isAlert ? 'alert' : undefined} style={noticeStyle}>
      {content}
    </View>
  );
}

export function ErrorNotice({
  message,
  onRetry,
}: {
  message?: string | null;
  onRetry?: () => void;
}) {
  const { t } = useTranslation();
  if (!message) {
    return null;
  }
  const action = onRetry && { label: t('common.retry'), onPress: onRetry };
  return <Notice tone="error" message={message} action={action} />;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  icon: { alignSelf: 'flex-start' },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 200, gap: 2 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    marginVertical: -spacing.md,
    justifyContent: 'center',
  },
  actionLabel: { fontWeight: '700', textDecorationLine: 'underline' },
});
