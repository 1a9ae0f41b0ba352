import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { CharityListItem } from '../../components/charities/CharityListItem';
import {
  Badge,
  Icon,
  IconButton,
  RadioIndicator,
  Text,
  Touchable,
} from '../../components/common';
import { createThemedStyles } from '../../theme';
import { formatMoney } from '../../utils/numbers';

const SupportedCharityItem = ({ charity, isActive, ...listItemProps }) => {
  const { t } = useTranslation('charities');
  return (
    <CharityListItem
      charity={charity}
      detail={
        charity.raisedCents > 0 &&
        t('raised', { amount: formatMoney(charity.raisedCents) })
      }
      titleAccessory={
        charity.active ? (
          isActive && <Badge label={t('active')} />
        ) : (
          <Badge label={t('closed')} tone="danger" />
        )
      }
      {...listItemProps}
    />
  );
};

/** The row in edit mode, which removes a charity without a swipe. */
export const RemovableCharityRow = ({ charity, isActive, onRemove }) => {
  const styles = useStyles();
  const { t } = useTranslation('charities');
  return (
    <SupportedCharityItem
      charity={charity}
      isActive={isActive}
      trailing={
        <IconButton
          icon="trash-can-outline"
          label={t('removal.label', { name: charity.name })}
          variant="plain"
          color={isActive ? 'outline' : 'danger'}
          onPress={onRemove}
          style={styles.removeButton}
        />
      }
    />
  );
};

/** A row closes when another is swiped (`isLastSwiped` turns false) or the screen loses focus. */
export const SelectableCharityRow = ({
  charity,
  isActive,
  isLastSwiped,
  onSwipe,
  onSelect,
  onRemove,
}) => {
  const { t } = useTranslation('charities');
  const styles = useStyles();
  const swipeableRef = useRef(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const isFocused = useIsFocused();
  const shouldClose = isSwiped && !(isLastSwiped && isFocused);

  useEffect(() => {
    if (shouldClose) {
      swipeableRef.current.close();
    }
  }, [shouldClose]);

  const startSwipe = () => {
    setIsSwiped(true);
    onSwipe();
  };
  const closeAndRemove = () => {
    swipeableRef.current.close();
    onRemove();
  };

  // Swipeable mounts its actions behind a closed row too, where a screen reader would reach them.
  const renderRemoveAction = () => (
    <View style={styles.actionArea}>
      {isSwiped && (
        <Touchable
          aria-label={t('removal.label', { name: charity.name })}
          onPress={closeAndRemove}
          style={styles.action}
        >
          <Icon name="trash-can-outline" size={22} color="onPrimary" />
          <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1.5}>
            {t('common:remove')}
          </Text>
        </Touchable>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderRemoveAction}
      onSwipeableOpenStartDrag={startSwipe}
      onSwipeableClose={() => setIsSwiped(false)}
      childrenContainerStyle={isSwiped ? styles.swipedRow : styles.row}
    >
      <SupportedCharityItem
        charity={charity}
        isActive={isActive}
        role="radio"
        aria-checked={isActive}
        // The release that ends a swipe must not count as a press.
        disabled={isSwiped}
        onPress={onSelect}
        trailing={<RadioIndicator isChecked={isActive} />}
      />
    </Swipeable>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: { backgroundColor: colors.surface },
  swipedRow: { backgroundColor: colors.surfaceMuted },
  // Takes the width of the radio that it replaces, so the text does not reflow.
  removeButton: { marginHorizontal: -spacing.md },
  actionArea: { width: 88 },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxxs,
    backgroundColor: colors.danger,
  },
}));
