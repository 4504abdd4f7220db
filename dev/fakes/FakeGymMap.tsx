import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Svg, {Circle} from 'react-native-svg';
import Icon from '../../src/components/Icon';
import type {Coordinate} from '../../src/domain/types';
import type {GymMapProps} from '../../src/services/views';
import {useAppTheme} from '../../src/theme';
import FakeStreets from './FakeStreets';
import {HOME_POSITION} from './positions';

const PIN_SIZE = 48;
const METERS_PER_PIXEL = 1.6;
const PIXELS_PER_LAT = 111_195 / METERS_PER_PIXEL;
const PIXELS_PER_LNG =
  PIXELS_PER_LAT * Math.cos((HOME_POSITION.lat * Math.PI) / 180);

/** Projects onto a plane of pixels whose origin is `HOME_POSITION`. */
function toPoint({lat, lng}: Coordinate) {
  return {
    x: (lng - HOME_POSITION.lng) * PIXELS_PER_LNG,
    y: (HOME_POSITION.lat - lat) * PIXELS_PER_LAT,
  };
}

function toCoordinate(x: number, y: number): Coordinate {
  return {
    lat: HOME_POSITION.lat - y / PIXELS_PER_LAT,
    lng: HOME_POSITION.lng + x / PIXELS_PER_LNG,
  };
}

const FakeGymMap = ({
  center,
  pin,
  radiusM,
  devicePosition,
  onPinChange,
}: GymMapProps) => {
  const {colors} = useAppTheme();
  const [{width, height}, setSize] = useState({width: 0, height: 0});
  const [camera, setCamera] = useState(toPoint(center));
  const [drag, setDrag] = useState({translationX: 0, translationY: 0});
  useEffect(() => setCamera(toPoint(center)), [center]);

  const left = camera.x - width / 2;
  const top = camera.y - height / 2;
  const pinPoint = toPoint(pin);
  const devicePoint = devicePosition && toPoint(devicePosition);

  const mapGesture = useCompetingGestures(
    usePanGesture({
      onUpdate: ({changeX, changeY}) =>
        setCamera(({x, y}) => ({x: x - changeX, y: y - changeY})),
    }),
    useTapGesture({
      testID: 'map-tap',
      onActivate: ({x, y}) => onPinChange(toCoordinate(left + x, top + y)),
    }),
  );
  const pinGesture = usePanGesture({
    minDistance: 1,
    onUpdate: setDrag,
    onDeactivate({translationX, translationY}) {
      setDrag({translationX: 0, translationY: 0});
      onPinChange(
        toCoordinate(pinPoint.x + translationX, pinPoint.y + translationY),
      );
    },
  });

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({nativeEvent}) => setSize(nativeEvent.layout)}>
      <GestureDetector gesture={mapGesture}>
        <View role="img" aria-label="Map" style={StyleSheet.absoluteFill}>
          <Svg
            width={width}
            height={height}
            viewBox={`${left} ${top} ${width} ${height}`}>
            <FakeStreets area={{x: left, y: top, width, height}} />
            <Circle
              cx={pinPoint.x}
              cy={pinPoint.y}
              r={radiusM / METERS_PER_PIXEL}
              fill={`${colors.accent}33`}
              stroke={colors.accent}
              strokeWidth={2}
            />
            {devicePoint && (
              <Circle
                cx={devicePoint.x}
                cy={devicePoint.y}
                r={7.5}
                fill={colors.accent}
                stroke={colors.onAvatar}
                strokeWidth={3}
              />
            )}
          </Svg>
        </View>
      </GestureDetector>
      <GestureDetector gesture={pinGesture}>
        <View
          role="img"
          aria-label="Gym location"
          style={[
            styles.pin,
            {
              left: pinPoint.x + drag.translationX - left,
              top: pinPoint.y + drag.translationY - top,
            },
          ]}>
          <Icon name="map-marker" size={PIN_SIZE} color="primary" />
        </View>
      </GestureDetector>
    </View>
  );
};

const styles = StyleSheet.create({
  // The margins put the glyph's tip on the coordinate.
  pin: {
    position: 'absolute',
    marginLeft: -PIN_SIZE / 2,
    marginTop: 4 - PIN_SIZE,
  },
});

export default FakeGymMap;
