import { useTranslation } from 'react-i18next';
import {
  IconTile,
  ListGroup,
  ListItem,
  Section,
  Text,
} from '../../components/common';
import { formatMonthDay } from '../../utils/dates';

export const OffersSection = ({ offers }) => {
  const { t } = useTranslation('merchants');
  return (
    <Section title={t('detail.offers', { count: offers.length })}>
      <ListGroup>
        {offers.map(({ id, title, description, endsOn }) => (
          <ListItem
            key={id}
            accessible
            leading={<IconTile icon="tag" tone="retail" />}
            title={title}
            subtitle={description}
          >
            <Text variant="caption" color="onSurfaceVariant">
              {endsOn
                ? t('detail.offerUntil', { date: formatMonthDay(endsOn) })
                : t('detail.offerOngoing')}
            </Text>
          </ListItem>
        ))}
      </ListGroup>
    </Section>
  );
};
