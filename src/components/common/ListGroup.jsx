import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Card } from './Card';

/** `isInset` aligns the divider with the text of a row that has a leading icon. */
export const Divider = ({ isInset = false, style }) => {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset, style]} />;
};

export const ListGroup = ({
  hasInsetDividers = true,
  children,
  ...cardProps
}) => (
  <Card isPadded={false} {...cardProps}>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider isInset={hasInsetDividers} />}
        {child}
      </Fragment>
    ))}
  </Card>
);

/** One row of a ListGroup, for virtualized lists, where the rows have no common parent view. */
export const ListGroupRow = ({ isFirst, isLast, style, children }) => {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        style,
      ]}
    >
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  divider: { height: 1, backgroundColor: colors.border },
  inset: { marginLeft: spacing.lg + sizes.avatar + spacing.md },
  row: { overflow: 'hidden', backgroundColor: colors.surface },
  firstRow: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
