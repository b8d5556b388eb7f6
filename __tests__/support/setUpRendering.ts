import { configure } from '@testing-library/react-native';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  setUpTests,
} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
// Reanimated warns of each dependency array in react-native-draggable-flatlist, which it ignores.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
// With a cold cache, the first render also waits for Babel to transform React Native's lazy modules.
configure({ asyncUtilTimeout: 45_000 });

// The real server updates the app at any time, not only inside act().
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
