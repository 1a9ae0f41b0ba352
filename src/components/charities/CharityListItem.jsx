import { useTranslation } from 'react-i18next';
import { CharityAvatar, ListItem, Text } from '../common';

/** `detail` follows the city. Chapters can share a name, so `alternateName` is always shown. */
export const CharityListItem = ({
  charity,
  detail,
  avatarTone,
  ...listItemProps
}) => {
  const { t } = useTranslation('charities');
  const { name, alternateName, city, state, logoUrl } = charity;
  const location = state ? t('cityAndState', { city, state }) : city;
  return (
    <ListItem
      leading={
        <CharityAvatar name={name} logoUrl={logoUrl} tone={avatarTone} />
      }
      title={name}
      subtitle={alternateName}
      {...listItemProps}
    >
      <Text variant="caption" color="onSurfaceVariant">
        {detail ? t('locationAndDetail', { location, detail }) : location}
      </Text>
    </ListItem>
  );
};
