import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import { sizes, useTheme } from '../../theme';
import { Chip } from './Chip';
import { Field, FieldValue } from './Field';

const findOption = (options, value) =>
  options.find(option => String(option.value) === String(value));

/** Draws `children`, and covers them with the platform's picker as an invisible touch target. */
const PickerOverlay = ({
  label,
  options,
  value,
  onChange,
  placeholder,
  style,
  children,
}) => {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  // PickerSelect also calls onValueChange when its props change, with the current value.
  const handleValueChange = itemValue => {
    const option = findOption(options, itemValue);
    if (option && option.value !== value) {
      onChange(option.value);
    }
  };

  return (
    <View style={[styles.container, style]}>
      <View aria-hidden style={isOpen && styles.open}>
        {children}
      </View>
      <PickerSelect
        items={options.map(option => ({
          key: String(option.value),
          value: String(option.value),
          label: option.label,
        }))}
        value={findOption(options, value) ? String(value) : ''}
        placeholder={placeholder ? { label: placeholder, value: '' } : {}}
        onValueChange={handleValueChange}
        onOpen={() => setIsOpen(true)}
        onClose={() => setIsOpen(false)}
        darkTheme={isDark}
        doneText={t('done')}
        fixAndroidTouchableBug
        pickerProps={{ accessibilityLabel: label }}
        touchableWrapperProps={{
          accessibilityRole: 'combobox',
          accessibilityLabel: label,
          accessibilityValue: { text: findOption(options, value)?.label },
          accessibilityState: { expanded: isOpen },
          style: StyleSheet.absoluteFill,
        }}
        style={pickerStyles}
      >
        <View />
      </PickerSelect>
    </View>
  );
};

export const PickerChip = ({ icon, isTall = false, ...pickerProps }) => (
  <PickerOverlay style={styles.chip} {...pickerProps}>
    <Chip
      label={
        findOption(pickerProps.options, pickerProps.value)?.label ??
        pickerProps.placeholder
      }
      icon={icon}
      trailingIcon="chevron-down"
      style={isTall && styles.tallChip}
    />
  </PickerOverlay>
);

export const PickerField = ({ error, ...pickerProps }) => (
  <Field label={pickerProps.label} error={error}>
    <PickerOverlay {...pickerProps}>
      <FieldValue
        value={findOption(pickerProps.options, pickerProps.value)?.label}
        placeholder={pickerProps.placeholder}
        hasError={Boolean(error)}
      />
    </PickerOverlay>
  </Field>
);

const styles = StyleSheet.create({
  container: { justifyContent: 'center', minHeight: sizes.touchTarget },
  open: { opacity: 0.65 },
  chip: { flexShrink: 1 },
  tallChip: { minHeight: sizes.searchField },
});

const pickerStyles = StyleSheet.create({
  viewContainer: { position: 'absolute', inset: 0 },
  // On the New Architecture this container otherwise consumes the tap on iOS.
  inputIOSContainer: { pointerEvents: 'none' },
  headlessAndroidContainer: { flex: 1 },
  inputWeb: { height: '100%', opacity: 0 },
});
