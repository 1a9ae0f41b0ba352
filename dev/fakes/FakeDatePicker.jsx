import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isAfter } from 'date-fns/isAfter';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../src/components/common';

const STEPS = [
  {
    label: 'Previous month',
    icon: 'chevron-double-left',
    addUnits: addMonths,
    count: -1,
  },
  { label: 'Previous day', icon: 'chevron-left', addUnits: addDays, count: -1 },
  { label: 'Next day', icon: 'chevron-right', addUnits: addDays, count: 1 },
  {
    label: 'Next month',
    icon: 'chevron-double-right',
    addUnits: addMonths,
    count: 1,
  },
];

/** Replaces the system calendar with buttons that step `value`. */
export const FakeDatePicker = ({ value, maximumDate, onChange }) => (
  <View style={styles.row}>
    {STEPS.map(({ label, icon, addUnits, count }) => (
      <IconButton
        key={label}
        label={label}
        icon={icon}
        variant="plain"
        disabled={isAfter(addUnits(value, count), maximumDate)}
        onPress={() => onChange(addUnits(value, count))}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
