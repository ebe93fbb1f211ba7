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
import {
  type AppTheme,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useAppTheme,
  useThemedStyles,
} from '../../../theme';
import { useHardwareKeys } from '../hooks/useHardwareKeys';
import { PinDots } from './PinDots';
import { type PadAction, PinPad } from './PinPad';

/** The layout's height with large keys and no illustration, at a font scale of 1. */
const BASE_HEIGHT = 600;
/** What a font scale of 2 adds to `BASE_HEIGHT`. */
const TEXT_GROWTH_HEIGHT = 230;
const MIN_ILLUSTRATION_SIZE = 72;
const MAX_ILLUSTRATION_SIZE = 132;
/** Two lines of an error. It is reserved, so that the keys do not move when the error clears. */
const STATUS_HEIGHT = 48;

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
  const styles = useThemedStyles(createStyles);
  const { haptics } = useDependencies();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const requiredHeight = BASE_HEIGHT + TEXT_GROWTH_HEIGHT * (fontScale - 1);
  const spareHeight = height - insets.top - insets.bottom - requiredHeight;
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
      <ScrollView contentContainerStyle={styles.content}>
        {spareHeight >= MIN_ILLUSTRATION_SIZE && (
          <Illustration
            name="trunk"
            size={Math.min(spareHeight, MAX_ILLUSTRATION_SIZE)}
            isOnBrand
          />
        )}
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
          {!padReplacement && (
            <Text variant="bodyLarge" color="onBrandMuted" align="center">
              {props.message}
            </Text>
          )}
        </View>
        <PinDots digitCount={pin.length} isRefused={errorMessage !== null && !onRetry} />
        <View style={[styles.status, { minHeight: STATUS_HEIGHT * fontScale }]}>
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
            keySize={spareHeight >= 0 ? 72 : 58}
            onDigit={appendDigit}
            onBackspace={removeDigit}
            extraKey={props.extraKey}
          />
        )}
        <View style={styles.footer}>{props.footer}</View>
      </ScrollView>
    </View>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    screen: { flex: 1, outlineWidth: 0 },
    content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
    titles: {
      gap: spacing.xs,
      width: '100%',
      maxWidth: 360,
      marginTop: spacing.sm,
      marginBottom: spacing.xxl,
    },
    besideBackButton: { paddingHorizontal: MIN_TOUCH_SIZE + spacing.xs },
    status: { justifyContent: 'center', maxWidth: 340, paddingVertical: spacing.xs },
    footer: { minHeight: MIN_TOUCH_SIZE, marginTop: spacing.md },
    backButton: {
      position: 'absolute',
      left: spacing.lg,
      zIndex: 1,
      borderRadius: radii.input,
      backgroundColor: colors.brandOverlay,
    },
  });
