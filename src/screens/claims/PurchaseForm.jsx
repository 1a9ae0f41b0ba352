import { endOfToday } from 'date-fns/endOfToday';
import { useCallback, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ButtonField, Card } from '../../components/common';
import { usePlatform } from '../../context/PlatformContext';
import { spacing, useTheme } from '../../theme';
import { formatDate } from '../../utils/dates';
import { AmountField, CardField, MerchantField } from './PurchaseFields';

const MIN_COLUMN_WIDTH = 148;

export const PurchaseForm = ({ control, cards, children }) => {
  const { t } = useTranslation('claims');
  const { colors } = useTheme();
  const { DatePicker } = usePlatform();
  const { fontScale } = useWindowDimensions();
  const { field: dateField } = useController({ control, name: 'date' });
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const closeCalendar = useCallback(() => setIsCalendarOpen(false), []);
  const columnStyle = [
    styles.column,
    { flexBasis: MIN_COLUMN_WIDTH * fontScale },
  ];

  const toggleCalendar = () => {
    Keyboard.dismiss();
    setIsCalendarOpen(!isCalendarOpen);
  };

  return (
    <Card style={styles.form}>
      <MerchantField control={control} />
      <View style={styles.columns}>
        <ButtonField
          label={t('form.date')}
          icon={isCalendarOpen ? 'chevron-up' : 'calendar-blank-outline'}
          value={formatDate(dateField.value)}
          onPress={toggleCalendar}
          style={columnStyle}
        />
        <AmountField control={control} style={columnStyle} />
      </View>
      {isCalendarOpen && (
        <DatePicker
          value={dateField.value}
          maximumDate={endOfToday()}
          accentColor={colors.textLink}
          onChange={dateField.onChange}
          onClose={closeCalendar}
        />
      )}
      <CardField control={control} cards={cards} />
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
