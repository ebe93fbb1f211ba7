import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '../../../components';
import { radii, useThemedStyles, type AppTheme } from '../../../theme';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export interface PadAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface PinPadProps {
  keySize: number;
  onDigit: (digit: string) => void;
  onBackspace: () => void;
  /** The key to the left of 0. */
  extraKey?: PadAction;
}

export function PinPad({ keySize, onDigit, onBackspace, extraKey }: PinPadProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const size = { width: keySize, height: keySize };
  const rowStyle = [styles.row, { gap: keySize * 0.39 }];

  const renderDigit = (digit: string) => (
    <Touchable
      key={digit}
      aria-label={digit}
      onPress={() => onDigit(digit)}
      style={[styles.key, styles.digitKey, size]}
    >
      <Text variant="label" color="onBrand" maxFontSizeMultiplier={1.5} style={styles.digit}>
        {digit}
      </Text>
    </Touchable>
  );
  const renderAction = ({ icon, label, onPress }: PadAction) => (
    <Touchable aria-label={label} onPress={onPress} style={[styles.key, size]}>
      <Icon name={icon} size={28} color="onBrand" />
    </Touchable>
  );

  return (
    <View style={{ gap: keySize * 0.25 }}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits.join()} style={rowStyle}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={rowStyle}>
        {extraKey ? renderAction(extraKey) : <View style={size} />}
        {renderDigit('0')}
        {renderAction({
          icon: 'backspace-outline',
          label: t('account.pin.backspace'),
          onPress: onBackspace,
        })}
      </View>
    </View>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    row: { flexDirection: 'row' },
    key: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
    digitKey: { backgroundColor: colors.brandOverlay },
    digit: { fontSize: 28, lineHeight: 36 },
  });
