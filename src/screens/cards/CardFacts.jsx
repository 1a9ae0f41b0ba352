import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Footnote } from '../../components/common';
import { spacing } from '../../theme';

const FACT_ICONS = {
  privacy: 'eye-off-outline',
  cost: 'hand-heart',
  wallet: 'cellphone-off',
};

export const CardFacts = () => {
  const { t } = useTranslation('cards');
  return (
    <View style={styles.facts}>
      {Object.entries(FACT_ICONS).map(([factName, icon]) => (
        <Footnote
          key={factName}
          icon={icon}
          iconColor="textLink"
          style={styles.fact}
        >
          {t(`facts.${factName}`)}
        </Footnote>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  facts: { gap: spacing.md, paddingHorizontal: spacing.md },
  fact: { gap: spacing.md },
});
