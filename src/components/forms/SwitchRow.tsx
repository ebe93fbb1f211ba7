import { Animated, StyleSheet, View } from 'react-native';

import { useTimingAnimation } from '../../hooks/useTimingAnimation';
import { useDependencies } from '../../store/appContext';
import { radii, useThemedStyles, type AppTheme } from '../../theme';
import { Touchable } from '../basic/Touchable';
import { RowContent, type RowContentProps } from '../lists/RowContent';

const THUMB_OFFSET = 20;
const TOGGLE_DURATION_MS = 160;

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it is one large target and one screen-reader stop. */
export function SwitchRow({ value, onChange, ...contentProps }: SwitchRowProps) {
  const styles = useThemedStyles(createStyles);
  const translateX = useTimingAnimation(value ? THUMB_OFFSET : 0, TOGGLE_DURATION_MS);
  const { haptics } = useDependencies();

  function toggleValue() {
    haptics.playFeedback('selection');
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      feedback="highlight"
      aria-checked={value}
      disabled={contentProps.isDisabled}
      onPress={toggleValue}
    >
      <RowContent
        {...contentProps}
        accessory={
          <View style={[styles.track, value && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
          </View>
        }
      />
    </Touchable>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.outline },
    activeTrack: { backgroundColor: colors.primary },
    thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.onBrand },
  });
