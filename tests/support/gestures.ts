// Runs before gesture-handler's own set-up, which would reach for a UI thread that jest lacks.
jest.mock(
  '../../node_modules/react-native-gesture-handler/src/handlers/gestures/installUIRuntimeBindings',
  () => ({ installUIRuntimeBindings() {} })
);
