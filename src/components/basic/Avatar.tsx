import { StyleSheet, View } from 'react-native';

import { radii, useAppTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  /** Null for someone who is known only by an e-mail address. */
  name: string | null;
  size?: number;
}

function getInitials(name: string): string {
  const [first = '', ...rest] = name.split(/\s+/).flatMap(word => Array.from(word).slice(0, 1));
  return (first + rest.slice(-1).join('')).toUpperCase();
}

export function Avatar({ name, size = 44 }: AvatarProps) {
  const backgroundColor = useAppTheme().tones[name === null ? 'neutral' : 'primary'].background;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {name === null ? (
        <Icon name="email-outline" size={size / 2} />
      ) : (
        <Text
          variant="header"
          tone="primary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.35, lineHeight: size * 0.55 }}
        >
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
