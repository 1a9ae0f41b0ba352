import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from './Text';
import { TextLink } from './TextLink';

/** `action` holds the props of a TextLink. */
export const SectionHeader = ({
  title,
  detail,
  action,
  isCompact = false,
  style,
}) => (
  <View style={[styles.header, style]}>
    <Text
      role="heading"
      aria-level={2}
      variant={isCompact ? 'bodyStrong' : 'heading'}
      style={styles.title}
    >
      {title}
    </Text>
    {detail ? (
      <Text variant="captionStrong" color="onSurfaceVariant">
        {detail}
      </Text>
    ) : null}
    {action && <TextLink style={styles.action} {...action} />}
  </View>
);

export const Section = ({ style, children, ...headerProps }) => (
  <View style={[styles.section, style]}>
    <SectionHeader {...headerProps} />
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    zIndex: 1,
  },
  title: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  action: { justifyContent: 'flex-end' },
});
