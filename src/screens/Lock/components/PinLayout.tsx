import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  ScrollView,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, GradientBackground, IconButton, Illustration, Text } from '../../../components';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { PIN_LENGTH } from '../../../domain/pinPolicy';
import { useDependencies } from '../../../store/appContext';
import { spacing, useAppTheme } from '../../../theme';
import { useHardwareKeys } from '../hooks/useHardwareKeys';
import { PinDots } from './PinDots';
import { type PadAction, PinPad } from './PinPad';

/** Below these window heights the layout drops the illustration, then shrinks the keys. */
const ILLUSTRATION_MIN_HEIGHT = 740;
const LARGE_KEY_MIN_HEIGHT = 640;

interface PinLayoutProps {
  title: string;
  message: string;
  pin: string;
  onChange: (pin: string) => void;
  isBusy: boolean;
  errorMessage: string | null;
  /** Offered beside `errorMessage` when the PIN itself was not at fault. */
  onRetry?: () => void;
  onBack?: () => void;
  extraKey?: PadAction;
  /** Replaces the pad and blocks all input. */
  padReplacement?: ReactNode;
  footer?: ReactNode;
}

export function PinLayout(props: PinLayoutProps) {
  const { pin, isBusy, errorMessage, onRetry, onBack, padReplacement } = props;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { haptics } = useDependencies();
  const insets = useSafeAreaInsets();
  const height = useWindowDimensions().height - insets.top - insets.bottom;
  useAnnouncement(errorMessage);

  function changePin(nextPin: string) {
    if (!isBusy && !padReplacement && nextPin.length <= PIN_LENGTH) {
      haptics.playFeedback('selection');
      props.onChange(nextPin);
    }
  }
  const appendDigit = (digit: string) => changePin(pin + digit);
  const removeDigit = () => changePin(pin.slice(0, -1));
  const keyboardProps = useHardwareKeys(
    key => (/^\d$/.test(key) ? appendDigit(key) : key === 'Backspace' && removeDigit()),
    `${Boolean(padReplacement)}/${isBusy}`,
  );

  return (
    <View
      {...keyboardProps}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <StatusBar barStyle="light-content" />
      <GradientBackground variant="lock" />
      <ScrollView contentContainerStyle={styles.content}>
        {height >= ILLUSTRATION_MIN_HEIGHT && <Illustration name="trunk" size={132} isOnBrand />}
        <View style={styles.titles}>
          <Text
            variant="display"
            color="onBrand"
            align="center"
            isHeading
            style={onBack && styles.besideBackButton}
          >
            {props.title}
          </Text>
          <Text variant="bodyLarge" color="onBrandMuted" align="center">
            {props.message}
          </Text>
        </View>
        <PinDots digitCount={pin.length} isRefused={errorMessage !== null && !onRetry} />
        <View style={styles.status}>
          {isBusy && <ActivityIndicator aria-label={t('common.loading')} color={colors.onBrand} />}
          {errorMessage !== null && (
            <Text role="alert" variant="label" color="brandError" align="center">
              {errorMessage}
            </Text>
          )}
          {onRetry && <Button variant="onBrand" label={t('common.retry')} onPress={onRetry} />}
        </View>
        {padReplacement ?? (
          <PinPad
            keySize={height >= LARGE_KEY_MIN_HEIGHT ? 72 : 58}
            onDigit={appendDigit}
            onBackspace={removeDigit}
            extraKey={props.extraKey}
          />
        )}
        <View style={styles.footer}>{props.footer}</View>
      </ScrollView>
      {onBack && (
        <View style={[styles.backButton, { top: insets.top + spacing.md }]}>
          <IconButton
            variant="onBrand"
            icon="chevron-left"
            label={t('common.back')}
            isDisabled={isBusy}
            onPress={onBack}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, outlineWidth: 0 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  titles: { gap: spacing.xs, maxWidth: 360, marginTop: spacing.sm, marginBottom: spacing.xxl },
  besideBackButton: { paddingHorizontal: spacing.xxxl },
  status: { justifyContent: 'center', maxWidth: 340, minHeight: 48, paddingVertical: spacing.md },
  footer: { minHeight: 44, marginTop: spacing.md },
  backButton: { position: 'absolute', left: spacing.lg },
});
