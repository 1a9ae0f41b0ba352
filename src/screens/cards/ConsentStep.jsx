import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SecureCardIllustration } from '../../assets/illustrations';
import {
  Button,
  Card,
  Checkbox,
  Notice,
  OfflineFootnote,
  TextLink,
} from '../../components/common';
import { useWriteGuard } from '../../hooks/useOffline';
import { spacing, useIsCompactHeight } from '../../theme';
import { CardFacts } from './CardFacts';

export const ConsentStep = ({ notice, isLoading, onConsent }) => {
  const { t } = useTranslation('cards');
  const navigation = useNavigation();
  const { isWriteDisabled, disabledMessage } = useWriteGuard();
  // On a short screen the consent and its button come first, so that they are in view.
  const isCompact = useIsCompactHeight();
  const [hasConsent, setHasConsent] = useState(false);

  return (
    <>
      {notice && <Notice message={notice} />}
      {!isCompact && (
        <View style={styles.illustration}>
          <SecureCardIllustration />
        </View>
      )}
      {!isCompact && <CardFacts />}
      <View style={styles.actions}>
        <Card>
          <Checkbox
            label={t('consent.statement')}
            isChecked={hasConsent}
            onChange={setHasConsent}
            disabled={isLoading}
          />
          <TextLink
            role="link"
            label={t('consent.terms')}
            onPress={() =>
              navigation.navigate('LegalPage', { page: 'card-terms' })
            }
            style={styles.termsLink}
          />
        </Card>
        {isWriteDisabled && <OfflineFootnote message={disabledMessage} />}
        <Button
          label={t('consent.continue')}
          isLoading={isLoading}
          disabled={!hasConsent || isWriteDisabled}
          onPress={onConsent}
        />
      </View>
      {isCompact && <CardFacts />}
    </>
  );
};

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, justifyContent: 'center' },
  actions: { gap: spacing.md },
  termsLink: {
    alignSelf: 'flex-start',
    marginTop: -spacing.md,
    marginLeft: 36,
  },
});
