import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HostedPage } from '../../components/app/HostedPage';
import { Card, Icon, Text } from '../../components/common';
import { createThemedStyles } from '../../theme';

const INITIAL_PAGE_HEIGHT = 264;

/** The page reports its height and the payment method id. It shows the provider's declines itself. */
export const ProviderForm = ({ formPath, onPaymentMethod, onLoadError }) => {
  const styles = useStyles();
  const { t } = useTranslation('cards');
  const [pageHeight, setPageHeight] = useState(INITIAL_PAGE_HEIGHT);

  const handleMessage = message => {
    if (message.type === 'height') {
      setPageHeight(message.height);
    } else if (message.type === 'success') {
      onPaymentMethod(message.paymentMethodId);
    }
  };

  return (
    <Card isPadded={false}>
      <View style={styles.header}>
        <Icon name="lock" size={16} color="textLink" />
        <Text variant="captionStrong" color="textLink" style={styles.title}>
          {t('form.title')}
        </Text>
      </View>
      <View style={{ height: pageHeight }}>
        {formPath && (
          <HostedPage
            key={formPath}
            path={formPath}
            title={t('form.title')}
            onMessage={handleMessage}
            onError={onLoadError}
          />
        )}
      </View>
    </Card>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    backgroundColor: colors.accentContainer,
  },
  title: { flex: 1 },
}));
