/* global jest */
require('react-native-gesture-handler/jestSetup');
// app.tsx unmounts at once. The library would first let timers fire, outside `act`.
require('@testing-library/react-native/dont-cleanup-after-each');

jest.mock('expo-sqlite', () => require('./expoSqlite'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

// Metro compiles the theme, so there are no classes or colours here.
jest.mock('uniwind', () => ({
  Uniwind: { setTheme: jest.fn() },
  useUniwind: () => ({ theme: 'light' }),
  useCSSVariable: () => '#000000',
}));

// Nothing is laid out here, so the list is told that it has a phone's worth of room.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(100),
  };
});

// The phone's own services, which tests can watch and steer.
jest.mock('expo-audio', () => require('./phone').audio);
jest.mock('expo-haptics', () => require('./phone').haptics);
jest.mock('expo-keep-awake', () => require('./phone').keepAwake);
jest.mock('expo-notifications', () => require('./notifications'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-document-picker', () => require('./files').documentPicker);
jest.mock('expo-file-system', () => require('./files').fileSystem);
jest.mock('expo-sharing', () => require('./files').sharing);

// Loaded now, because a hook cannot be registered once a test is running.
require('./files');
require('./notifications');
