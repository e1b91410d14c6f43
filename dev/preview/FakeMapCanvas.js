import { useRef, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import AppIcon from "../../components/AppIcon";
import { RESORT } from "../../functions/domain/resort";
import FakeMapTerrain from "./FakeMapTerrain";
import { projectCoordinates, unprojectPoint } from "./mapProjection";

const PIN_SIZE = 28;
const MIN_ZOOM = 0.25;
const MAX_ZOOM = 8;
const RESORT_ZOOM = 1.6;
const FOCUSED_ZOOM = 3;

function createCamera(focusCoordinates) {
  return {
    ...projectCoordinates(focusCoordinates ?? RESORT.center),
    zoom: focusCoordinates ? FOCUSED_ZOOM : RESORT_ZOOM,
    focusCoordinates,
  };
}

/** The `MapCanvas` service in a browser: a schematic map that can be dragged and zoomed with the wheel. */
export default function FakeMapCanvas({
  pins,
  selectedPinId,
  focusCoordinates,
  onPinPress,
  onMapPress,
  style,
}) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [camera, setCamera] = useState(() => createCamera(focusCoordinates));
  const hasDraggedRef = useRef(false);
  const { zoom } = camera;
  const left = camera.x - size.width / 2 / zoom;
  const top = camera.y - size.height / 2 / zoom;

  if (camera.focusCoordinates !== focusCoordinates) {
    setCamera(createCamera(focusCoordinates));
  }

  function handleLayout({ nativeEvent: { layout } }) {
    setSize({ width: layout.width, height: layout.height });
  }

  function handlePointerMove({ buttons, movementX, movementY }) {
    hasDraggedRef.current = buttons === 1;
    if (buttons !== 1) return;
    setCamera(({ x, y }) => ({
      ...camera,
      x: x - movementX / zoom,
      y: y - movementY / zoom,
    }));
  }

  function handleWheel({ deltaY }) {
    setCamera({
      ...camera,
      zoom: Math.min(Math.max(zoom * 0.998 ** deltaY, MIN_ZOOM), MAX_ZOOM),
    });
  }

  function handleClick({ nativeEvent: { offsetX, offsetY } }) {
    if (hasDraggedRef.current) return;
    onMapPress?.(
      unprojectPoint({ x: left + offsetX / zoom, y: top + offsetY / zoom }),
    );
  }

  function getPinStyle(pin) {
    const { x, y } = projectCoordinates(pin);
    return {
      left: (x - left) * zoom,
      top: (y - top) * zoom,
      backgroundColor: pin.color,
    };
  }

  return (
    <View onLayout={handleLayout} style={[styles.canvas, style]}>
      <svg
        {...size}
        onPointerMove={handlePointerMove}
        onWheel={handleWheel}
        onClick={handleClick}
      >
        <g
          transform={`scale(${zoom}) translate(${-left} ${-top})`}
          pointerEvents="none"
        >
          <FakeMapTerrain />
        </g>
      </svg>
      {pins.map((pin) => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={pin.label}
          onPress={() => onPinPress?.(pin.id)}
          style={[
            styles.pin,
            getPinStyle(pin),
            pin.id === selectedPinId && styles.selectedPin,
          ]}
        >
          <AppIcon name={pin.icon} size={14} color="onFill" />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: "hidden", userSelect: "none" },
  pin: {
    position: "absolute",
    width: PIN_SIZE,
    height: PIN_SIZE,
    margin: -PIN_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: PIN_SIZE / 2,
    borderWidth: 2,
    borderColor: "#FFFFFF",
    boxShadow: "0 1px 4px rgba(0, 0, 0, 0.35)",
  },
  selectedPin: { zIndex: 1, transform: [{ scale: 1.45 }] },
});
