import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

// The default would keep a new first row above the visible area.
const VISIBLE_CONTENT_POSITION = { disabled: true };

/**
 * Drops a layout event that arrives after its row was removed, on which FlashList throws.
 * See https://github.com/Shopify/flash-list/issues/2291.
 */
const Cell = ({ ref, style, onLayout, children }) => {
  // React sets this ref to null on unmount.
  const onLayoutRef = useRef(null);
  useImperativeHandle(onLayoutRef, () => onLayout);
  return (
    <View
      ref={ref}
      style={style}
      onLayout={event => onLayoutRef.current?.(event)}
    >
      {children}
    </View>
  );
};

export const RecyclingList = listProps => (
  <FlashList
    CellRendererComponent={Cell}
    maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
    {...listProps}
  />
);
