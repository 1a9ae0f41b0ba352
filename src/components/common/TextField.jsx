import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { createThemedStyles, useIsCompactWidth, useTheme } from '../../theme';
import { Field, FieldBox } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { getTouchTargetMargin } from './Touchable';

const ThemedTextInput = ({ style, ...inputProps }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.textLink}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
};

export const TextField = ({
  label,
  error,
  hint,
  hintColor,
  leading,
  trailing,
  onBlur,
  style,
  ...inputProps
}) => {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <Field
      label={label}
      error={error}
      hint={hint}
      hintColor={hintColor}
      style={style}
    >
      <FieldBox isFocused={isFocused} hasError={Boolean(error)}>
        {leading}
        <ThemedTextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={inputProps.multiline && styles.multilineInput}
          {...inputProps}
        />
        {trailing}
      </FieldBox>
    </Field>
  );
};

/** `compactPlaceholder` replaces `placeholder` where that would be clipped, and defaults to "Search". */
export const SearchField = ({
  value,
  onChangeText,
  placeholder,
  compactPlaceholder,
  style,
  ...inputProps
}) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompact = useIsCompactWidth();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.search, isFocused && styles.focusedSearch, style]}>
      <Icon name="magnify" color="onSurfaceVariant" />
      <ThemedTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={
          isCompact ? (compactPlaceholder ?? t('search')) : placeholder
        }
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.searchInput}
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('clearSearch')}
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      ) : null}
    </View>
  );
};

const useStyles = createThemedStyles(
  ({ colors, fonts, radii, sizes, spacing, typography }) => {
    const searchTargetMargin = getTouchTargetMargin(sizes.searchField - 2);
    return {
      input: {
        ...typography.input,
        flex: 1,
        minWidth: 0,
        minHeight: sizes.touchTarget,
        padding: 0,
        color: colors.onSurface,
      },
      multilineInput: {
        minHeight: 96,
        paddingVertical: spacing.md,
        textAlignVertical: 'top',
      },
      search: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: 14,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
      },
      focusedSearch: { borderColor: colors.textLink },
      searchInput: {
        marginVertical: searchTargetMargin,
        fontFamily: fonts.regular,
      },
      clearButton: {
        marginVertical: searchTargetMargin,
        marginLeft: -spacing.sm,
        marginRight: -14,
      },
    };
  },
);
