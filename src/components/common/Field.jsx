import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export const Field = ({
  label,
  error,
  hint,
  hintColor = 'onSurfaceVariant',
  style,
  children,
}) => {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <Text variant="captionStrong">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="captionStrong" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text
          variant={hintColor === 'success' ? 'captionStrong' : 'caption'}
          color={hintColor}
        >
          {hint}
        </Text>
      ) : null}
    </View>
  );
};

/** The border is an overlay, so that a change of its width does not move the content. */
export const FieldBox = ({ isFocused = false, hasError = false, children }) => {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      {children}
      <View
        style={[
          styles.border,
          isFocused && styles.focusedBorder,
          hasError && styles.errorBorder,
        ]}
      />
    </View>
  );
};

export const FieldValue = ({
  value,
  placeholder,
  icon = 'chevron-down',
  ...boxProps
}) => {
  const styles = useStyles();
  return (
    <FieldBox {...boxProps}>
      <Text
        variant={value ? 'input' : 'body'}
        color={value ? 'onSurface' : 'onSurfaceVariant'}
        numberOfLines={2}
        style={styles.value}
      >
        {value || placeholder}
      </Text>
      <Icon name={icon} color="onSurfaceVariant" />
    </FieldBox>
  );
};

/** A field that opens a chooser, such as a date picker or a search sheet. */
export const ButtonField = ({
  label,
  value,
  placeholder,
  icon,
  error,
  onPress,
  style,
}) => (
  <Field label={label} error={error} style={style}>
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      onPress={onPress}
    >
      <FieldValue
        value={value}
        placeholder={placeholder}
        icon={icon}
        hasError={Boolean(error)}
      />
    </Touchable>
  </Field>
);

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: sizes.textField,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  border: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.input,
    pointerEvents: 'none',
  },
  focusedBorder: { borderWidth: 2, borderColor: colors.textLink },
  errorBorder: { borderWidth: 2, borderColor: colors.danger },
  value: { flex: 1, paddingVertical: spacing.xs },
}));
