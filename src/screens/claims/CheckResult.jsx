import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  ListGroup,
  PromptCard,
  Section,
  Text,
  useAnnouncement,
} from '../../components/common';
import { DonationListItem } from '../../components/donations/DonationListItem';
import { spacing } from '../../theme';
import { ClaimAction } from './ClaimAction';
import {
  buildOutcomeMessage,
  getNextRoute,
  isUnmatched,
  OUTCOME_APPEARANCES,
} from './outcomes';

export const CheckResult = ({ check, purchase, card }) => {
  const { t } = useTranslation('claims');
  const navigation = useNavigation();
  const { outcome, donations } = check;
  const { icon, tone } = OUTCOME_APPEARANCES[outcome];
  const nextRoute = getNextRoute(check, purchase, card);
  const hasClaimAction = check.isClaimable || check.claimId !== null;
  const title = t(`outcome.${outcome}.title`);
  useAnnouncement(title);

  return (
    <Section title={t('result.title')}>
      <PromptCard
        icon={icon}
        tone={tone}
        title={title}
        message={card ? t('common:cardLabel', card) : t('form.unlinkedCard')}
        style={styles.card}
      >
        <Text color="onSurfaceVariant">
          {buildOutcomeMessage(t, check, purchase.amountCents)}
        </Text>
        {nextRoute && (
          <Button
            label={t(`outcome.${outcome}.action`)}
            onPress={() => navigation.navigate(...nextRoute)}
          />
        )}
        {hasClaimAction && (
          <ClaimAction purchase={purchase} hasClaim={check.claimId !== null} />
        )}
      </PromptCard>
      {donations.length > 0 && (
        <Section
          isCompact
          title={t(
            isUnmatched(check)
              ? 'result.similarDonations'
              : 'result.matchedDonations',
            { count: donations.length },
          )}
          style={styles.donations}
        >
          <ListGroup>
            {donations.map(donation => (
              <DonationListItem
                key={donation.id}
                donation={donation}
                onPress={({ id }) =>
                  navigation.navigate('DonationDetail', { donationId: id })
                }
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  donations: { marginTop: spacing.md },
});
