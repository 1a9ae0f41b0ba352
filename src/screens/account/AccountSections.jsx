import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  IconTile,
  ListGroup,
  ListItem,
  Section,
} from '../../components/common';
import { countCardsWithStatus } from '../../utils/cards';

const NavigationRow = ({ icon, screenName, params, ...itemProps }) => {
  const navigation = useNavigation();
  return (
    <ListItem
      leading={<IconTile icon={icon} />}
      hasChevron
      onPress={() => navigation.navigate(screenName, params)}
      {...itemProps}
    />
  );
};

const RowSection = ({ title, children }) => (
  <Section title={title} isCompact>
    <ListGroup>{children}</ListGroup>
  </Section>
);

const getCardsRowProps = (t, cards) => {
  const expiredCount = countCardsWithStatus(cards, 'expired');
  return expiredCount > 0
    ? {
        titleAccessory: (
          <Badge
            tone="danger"
            style={styles.badge}
            label={t('giving.expiredCards', { count: expiredCount })}
          />
        ),
      }
    : { value: t('giving.activeCards', { count: cards.length }) };
};

export const GivingSection = ({ charities, cards }) => {
  const { t } = useTranslation('account');
  return (
    <RowSection title={t('giving.title')}>
      <NavigationRow
        icon="heart"
        screenName="Charities"
        title={t('giving.charities')}
        value={
          charities &&
          t('giving.supportedCharities', { count: charities.length })
        }
      />
      <NavigationRow
        icon="credit-card"
        screenName="Cards"
        title={t('giving.cards')}
        {...(cards && getCardsRowProps(t, cards))}
      />
    </RowSection>
  );
};

export const PreferencesSection = ({ profile }) => {
  const { t } = useTranslation('account');
  return (
    <RowSection title={t('preferences.title')}>
      <NavigationRow
        icon="bell"
        screenName="NotificationSettings"
        title={t('preferences.notifications')}
      />
      <NavigationRow
        icon="map-marker"
        screenName="EditProfile"
        title={t('preferences.postalCode')}
        value={profile && (profile.postalCode ?? t('preferences.notSet'))}
      />
    </RowSection>
  );
};

export const AboutSection = () => {
  const { t } = useTranslation('account');
  return (
    <RowSection title={t('about.title')}>
      <NavigationRow
        icon="help-circle"
        screenName="HowItWorks"
        title={t('howItWorks.title')}
      />
      <NavigationRow
        icon="shield-lock"
        screenName="LegalPage"
        params={{ page: 'privacy' }}
        title={t('about.privacy')}
      />
      <NavigationRow
        icon="file-document"
        screenName="LegalPage"
        params={{ page: 'terms' }}
        title={t('about.terms')}
      />
    </RowSection>
  );
};

const styles = StyleSheet.create({
  badge: { marginLeft: 'auto' },
});
