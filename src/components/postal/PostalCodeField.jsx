import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme';
import { formatDistance } from '../../utils/numbers';
import { Icon, TextField, useAnnouncement } from '../common';

const ZIP_PLUS_FOUR_LENGTH = 10;

const LookupIndicator = ({ status }) => {
  const { colors } = useTheme();
  if (status === 'loading') {
    return <ActivityIndicator color={colors.textLink} aria-hidden />;
  }
  return status === 'found' ? (
    <Icon name="check-circle" color="success" />
  ) : null;
};

/** `lookup` is the result of usePostalLookup. `error` takes precedence over it. */
export const PostalCodeField = ({ lookup, error, ...fieldProps }) => {
  const { t } = useTranslation('merchants');
  const { status, area } = lookup;
  const areaText =
    area &&
    t('postal.area', {
      city: area.city,
      count: area.merchantCount,
      radius: formatDistance(area.radiusKm),
    });
  const failureText = status === 'failed' ? t('postal.failed') : undefined;
  const notFoundText = status === 'notFound' ? t('postal.notFound') : undefined;
  useAnnouncement(areaText);

  return (
    <TextField
      label={t('postal.label')}
      inputMode="numeric"
      autoComplete="postal-code"
      enterKeyHint="done"
      maxLength={ZIP_PLUS_FOUR_LENGTH}
      error={error || notFoundText}
      hint={areaText ?? failureText}
      hintColor={area ? 'success' : undefined}
      trailing={error ? null : <LookupIndicator status={status} />}
      {...fieldProps}
    />
  );
};
