import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from "react";
import { Pressable, View } from "react-native";

/** Tests read `initialRegion` and `camera` from the element with testID "map-view", and fire "press" on it. */
export default function MapView({ ref, onMapReady, children, ...mapProps }) {
  const [camera, setCamera] = useState(null);
  const handleMapReady = useEffectEvent(() => onMapReady?.());

  useImperativeHandle(ref, () => ({
    setCamera,
    animateCamera: (nextCamera) => setCamera(nextCamera),
  }));
  useEffect(() => {
    handleMapReady();
  }, []);

  return (
    <View testID="map-view" camera={camera} {...mapProps}>
      {children}
    </View>
  );
}

export function Marker({
  identifier,
  coordinate,
  accessibilityLabel,
  onPress,
  children,
}) {
  return (
    <Pressable
      accessible={false}
      role="button"
      aria-label={accessibilityLabel}
      testID={`map-marker-${identifier}`}
      coordinate={coordinate}
      onPress={onPress}
    >
      {children}
    </Pressable>
  );
}
