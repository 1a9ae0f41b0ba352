import { Fragment, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

/** The interface of src/platform/MapView.jsx without a renderer: every marker is in view. */
export const FakeMapView = ({
  ref,
  label,
  markers,
  onViewportChange,
  onPress,
}) => {
  useImperativeHandle(ref, () => ({
    easeTo: ({ zoom }) => {
      if (zoom !== undefined) {
        onViewportChange({ zoom });
      }
    },
  }));
  return (
    <View>
      <Pressable aria-label={label} onPress={onPress} />
      {markers.map(({ key, element }) => (
        <Fragment key={key}>{element}</Fragment>
      ))}
    </View>
  );
};
