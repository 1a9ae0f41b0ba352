import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GradientCard,
  Icon,
  IconTile,
  ListGroup,
  ListItem,
  NavigationHeader,
  PromptCard,
  Screen,
  Section,
  Text,
} from '../../components/common';
import { spacing } from '../../theme';

const STEP_ICONS = {
  charity: 'heart',
  card: 'credit-card-check',
  shop: 'storefront',
};
const RINGS_CENTER = { top: 0, right: 0 };
const QUESTIONS_BY_TOPIC = {
  donations: [
    'cost',
    'qualifying',
    'doubleDays',
    'timing',
    'refunds',
    'taxReceipt',
  ],
  cards: ['wallets', 'cardSecurity', 'expiry'],
  account: ['switching', 'closure', 'visibility', 'deletion'],
};

const StepList = () => {
  const { t } = useTranslation('account', { keyPrefix: 'howItWorks.steps' });
  return (
    <GradientCard
      gradient="chart"
      ringsCenter={RINGS_CENTER}
      style={styles.steps}
    >
      {Object.entries(STEP_ICONS).map(([stepName, icon]) => (
        <View key={stepName} accessible style={styles.step}>
          <IconTile icon={icon} tone="onGradient" />
          <View style={styles.stepText}>
            <Text variant="bodyStrong" color="onGradient">
              {t(`${stepName}.title`)}
            </Text>
            <Text variant="caption" color="onGradient">
              {t(`${stepName}.message`)}
            </Text>
          </View>
        </View>
      ))}
    </GradientCard>
  );
};

const QuestionItem = ({ questionName }) => {
  const { t } = useTranslation('account', {
    keyPrefix: `howItWorks.questions.${questionName}`,
  });
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListItem
        title={t('question')}
        aria-expanded={isExpanded}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color="outline"
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.question}
      />
      {isExpanded && (
        <Text color="onSurfaceVariant" style={styles.answer}>
          {t('answer')}
        </Text>
      )}
    </View>
  );
};

export const HowItWorksScreen = ({ navigation }) => {
  const { t } = useTranslation('account', { keyPrefix: 'howItWorks' });
  return (
    <Screen header={<NavigationHeader title={t('title')} />}>
      <StepList />
      {Object.entries(QUESTIONS_BY_TOPIC).map(([topicName, questionNames]) => (
        <Section key={topicName} title={t(`topics.${topicName}`)}>
          <ListGroup hasInsetDividers={false}>
            {questionNames.map(questionName => (
              <QuestionItem key={questionName} questionName={questionName} />
            ))}
          </ListGroup>
        </Section>
      ))}
      <PromptCard
        icon="magnify"
        title={t('missing.title')}
        message={t('missing.message')}
        action={{
          label: t('missing.action'),
          onPress: () => navigation.navigate('MissingDonation'),
        }}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  steps: { gap: spacing.lg },
  step: { flexDirection: 'row', gap: spacing.md },
  stepText: { flex: 1, gap: spacing.xxxs },
  question: { minHeight: 52 },
  answer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
