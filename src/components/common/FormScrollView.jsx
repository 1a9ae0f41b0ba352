import { useImperativeHandle, useRef } from 'react';
import { ScrollView, TextInput } from 'react-native';
import { useKeyboardShowListener } from './useKeyboardShowListener';

/** Leaves room for the error or hint under the field. */
const FIELD_BOTTOM_MARGIN = 40;

/** Scrolls to the focused field when the keyboard has reduced the viewport's height. */
export const FormScrollView = ({ ref, ...scrollViewProps }) => {
  const scrollViewRef = useRef();
  const contentRef = useRef();
  const viewport = useRef({ offset: 0, height: 0 }).current;
  useImperativeHandle(ref, () => scrollViewRef.current);

  useKeyboardShowListener(() =>
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minimumOffset =
          top + height + FIELD_BOTTOM_MARGIN - viewport.height;
        if (minimumOffset > viewport.offset) {
          scrollViewRef.current.scrollTo({ y: minimumOffset });
        }
      },
    ),
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        viewport.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.height = nativeEvent.layout.height;
      }}
      {...scrollViewProps}
    />
  );
};
