import { jest } from '@jest/globals';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'MapMarker',
  Polyline: 'MapPolyline',
}));
for (const font of Object.values(require('@/theme/tokens').fonts)) {
  jest.doMock(`pretendard/dist/public/static/${font}.otf`, () => 1);
}
