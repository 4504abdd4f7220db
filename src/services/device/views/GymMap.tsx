import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {
  Circle,
  Marker,
  type LatLng,
  type Region,
} from 'react-native-maps';
import type {Coordinate} from '../../../domain/types';
import {radii, useAppTheme} from '../../../theme';
import type {GymMapProps} from '../../views';
import {darkMapStyle} from './darkMapStyle';

// About 780 m of latitude, which holds the largest gym circle.
const LATITUDE_DELTA = 0.007;

function toLatLng({lat, lng}: Coordinate): LatLng {
  return {latitude: lat, longitude: lng};
}

function toRegion(center: Coordinate): Region {
  return {
    ...toLatLng(center),
    latitudeDelta: LATITUDE_DELTA,
    longitudeDelta: LATITUDE_DELTA / Math.cos((center.lat * Math.PI) / 180),
  };
}

const GymMap = ({
  center,
  pin,
  radiusM,
  devicePosition,
  onPinChange,
}: GymMapProps) => {
  const {colors, dark} = useAppTheme();
  const mapRef = useRef<MapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);

  useEffect(() => {
    if (isMapReady) {
      mapRef.current?.animateToRegion(toRegion(center));
    }
  }, [center, isMapReady]);

  const movePin = ({nativeEvent}: {nativeEvent: {coordinate: LatLng}}) => {
    const {latitude, longitude} = nativeEvent.coordinate;
    onPinChange({lat: latitude, lng: longitude});
  };

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(center)}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      customMapStyle={dark ? darkMapStyle : []}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsMapReady(true)}
      onPress={movePin}
      onPoiClick={movePin}>
      <Circle
        center={toLatLng(pin)}
        radius={radiusM}
        strokeWidth={2}
        strokeColor={colors.accent}
        fillColor={`${colors.accent}33`}
      />
      <Marker
        accessibilityLabel="Gym location"
        coordinate={toLatLng(pin)}
        pinColor={colors.primary}
        zIndex={1}
        draggable
        onDragEnd={movePin}
      />
      {devicePosition && (
        <Marker
          accessibilityLabel="Your position"
          coordinate={toLatLng(devicePosition)}
          anchor={{x: 0.5, y: 0.5}}>
          <View
            style={[
              styles.positionDot,
              {backgroundColor: colors.accent, borderColor: colors.onAvatar},
            ]}
          />
        </Marker>
      )}
    </MapView>
  );
};

export default GymMap;

const styles = StyleSheet.create({
  positionDot: {
    width: 18,
    height: 18,
    borderWidth: 3,
    borderRadius: radii.pill,
  },
});
