/** Returns a stateful stand-in for the default export of react-native-background-geolocation. */
export function createBackgroundGeolocationMock() {
  const state = {
    records: [],
    geofences: new Map(),
    isMonitoring: false,
    watchCount: 0,
    provider: {enabled: true, status: 3},
  };
  return {
    state,
    ready: jest.fn(async () => ({})),
    onGeofence: jest.fn(),
    onProviderChange: jest.fn(),
    registerHeadlessTask: jest.fn(),
    startBackgroundTask: jest.fn(async () => 7),
    stopBackgroundTask: jest.fn(),
    getCurrentPosition: jest.fn().mockRejectedValue(408),
    getProviderState: async () => state.provider,
    getState: async () => ({enabled: state.isMonitoring}),
    startGeofences: jest.fn(async () => {
      state.isMonitoring = true;
    }),
    stop: async () => {
      state.isMonitoring = false;
    },
    getLocations: async () => state.records,
    destroyLocation: async uuid => {
      state.records = state.records.filter(record => record.uuid !== uuid);
    },
    getGeofences: async () => [...state.geofences.values()],
    addGeofence: async region => state.geofences.set(region.identifier, region),
    removeGeofence: async identifier => state.geofences.delete(identifier),
    watchPosition: async () => {
      state.watchCount += 1;
      return {remove: () => (state.watchCount -= 1)};
    },
  };
}
