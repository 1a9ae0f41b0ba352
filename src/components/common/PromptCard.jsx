import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { TextLink } from './TextLink';

/** `action` holds the props of a TextLink under the message; `children` span the card's width. */
export const PromptCard = ({
  icon,
  tone,
  title,
  message,
  action,
  style,
  children,
}) => (
  <Card style={[styles.card, style]}>
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.body}>
        {title ? <Text variant="bodyStrong">{title}</Text> : null}
        <Text variant="caption" color="onSurfaceVariant">
          {message}
        </Text>
        {action && (
          <View style={styles.action}>
            <TextLink {...action} />
          </View>
        )}
      </View>
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  body: { flex: 1, justifyContent: 'center', gap: spacing.xxxs },
  action: { alignItems: 'flex-start', marginTop: spacing.xxxs },
});
