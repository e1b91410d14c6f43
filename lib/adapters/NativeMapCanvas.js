import Ionicons from "@expo/vector-icons/Ionicons";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import MapView, { Marker } from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";
import { RESORT } from "../../functions/domain/resort";
import { MIN_TOUCH_SIZE, RADII } from "../designTokens";
import { usePalette } from "../hooks/usePalette";

const RESORT_REGION = {
  latitude: RESORT.center.lat,
  longitude: RESORT.center.lon,
  latitudeDelta: RESORT.bounds.north - RESORT.bounds.south,
  longitudeDelta: RESORT.bounds.east - RESORT.bounds.west,
};
const FOCUS_SPAN_DEGREES = 0.005;
const CAMERA_ANIMATION_MS = 300;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function getInitialRegion(focusCoordinates) {
  if (!focusCoordinates) {
    return RESORT_REGION;
  }
  const { lat, lon } = focusCoordinates;
  return {
    latitude: lat,
    longitude: lon,
    latitudeDelta: FOCUS_SPAN_DEGREES,
    longitudeDelta: FOCUS_SPAN_DEGREES,
  };
}

function PinMarker({ pin, isSelected, onPinPress }) {
  const palette = usePalette();

  return (
    <Marker
      identifier={pin.id}
      accessibilityLabel={pin.label}
      coordinate={{ latitude: pin.lat, longitude: pin.lon }}
      anchor={CENTER_ANCHOR}
      zIndex={isSelected ? 1 : 0}
      // On iOS the press would otherwise reach the map's onPress too.
      stopPropagation
      onPress={() => onPinPress?.(pin.id)}
    >
      <View
        accessible
        role="button"
        aria-label={pin.label}
        aria-selected={isSelected}
        collapsable={false}
        style={styles.touchArea}
      >
        <View
          style={[
            styles.disc,
            isSelected && styles.selectedDisc,
            { backgroundColor: pin.color, borderColor: palette.onFill },
          ]}
        >
          <Ionicons
            name={pin.icon}
            size={isSelected ? 22 : 14}
            color={palette.onFill}
          />
        </View>
      </View>
    </Marker>
  );
}

/** The MapCanvas service. It opens on `focusCoordinates` or on the resort, and centres on each new `focusCoordinates` object. */
export default function NativeMapCanvas({
  pins,
  selectedPinId,
  focusCoordinates,
  showsUserLocation = false,
  onPinPress,
  onMapPress,
  style,
}) {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef(null);
  const [initialRegion] = useState(() => getInitialRegion(focusCoordinates));
  const [isMapReady, setIsMapReady] = useState(false);

  useEffect(() => {
    if (!isMapReady || !focusCoordinates) {
      return;
    }
    const camera = {
      center: {
        latitude: focusCoordinates.lat,
        longitude: focusCoordinates.lon,
      },
    };
    if (isMotionReduced) {
      mapRef.current.setCamera(camera);
    } else {
      mapRef.current.animateCamera(camera, { duration: CAMERA_ANIMATION_MS });
    }
  }, [isMapReady, isMotionReduced, focusCoordinates]);

  function handleMapPress({ nativeEvent: { coordinate } }) {
    onMapPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      role="region"
      accessibilityLabel={`Map of ${RESORT.name}`}
      style={style}
      initialRegion={initialRegion}
      userInterfaceStyle={palette.colorScheme}
      showsUserLocation={showsUserLocation}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsMapReady(true)}
      onPress={handleMapPress}
      // On Android a tap on a labelled place, such as a hotel, arrives here and not at onPress.
      onPoiClick={handleMapPress}
    >
      {pins.map((pin) => {
        const isSelected = pin.id === selectedPinId;
        // Android draws a marker's view into a bitmap, so a change of appearance needs a new marker.
        return (
          <PinMarker
            key={`${pin.id}:${pin.color}:${isSelected}`}
            pin={pin}
            isSelected={isSelected}
            onPinPress={onPinPress}
          />
        );
      })}
    </MapView>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  disc: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
  selectedDisc: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderWidth: 3,
  },
});
