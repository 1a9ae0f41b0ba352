import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const Checkbox = ({ label, isChecked, onChange, disabled = false }) => (
  <Touchable
    role="checkbox"
    aria-label={label}
    aria-checked={isChecked}
    disabled={disabled}
    onPress={() => onChange(!isChecked)}
    style={styles.row}
  >
    <Icon
      name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={24}
      color={isChecked ? 'primary' : 'outline'}
    />
    <Text variant="caption" style={styles.label}>
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  label: { flex: 1, paddingTop: spacing.xxxs },
});
