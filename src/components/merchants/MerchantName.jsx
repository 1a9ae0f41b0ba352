import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Icon, Text } from '../common';

export const MerchantName = ({ name, isFollowed }) => (
  <View style={styles.row}>
    <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
      {name}
    </Text>
    {isFollowed && <Icon name="heart" size={14} color="textLink" />}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  name: { flexShrink: 1 },
});
