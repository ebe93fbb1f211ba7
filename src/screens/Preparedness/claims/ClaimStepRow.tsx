import { StyleSheet } from 'react-native';

import { InlineIcon, Text, Touchable } from '../../../components';
import { spacing } from '../../../theme';
import { usePrivateFlag } from '../usePrivateFlag';

export function ClaimStepRow({ stepKey, text }: { stepKey: string; text: string }) {
  const { isSet: isCompleted, setFlag } = usePrivateFlag('completed_claim_steps', stepKey);
  return (
    <Touchable
      role="checkbox"
      feedback="highlight"
      aria-checked={isCompleted}
      onPress={() => setFlag(!isCompleted)}
      style={styles.row}
    >
      <InlineIcon
        name={isCompleted ? 'check-circle' : 'checkbox-blank-circle-outline'}
        color={isCompleted ? 'primary' : 'outline'}
        size={24}
      />
      <Text color={isCompleted ? 'onSurfaceVariant' : 'onSurface'} style={styles.text}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: 14 },
  text: { flex: 1 },
});
