// Gesture Handler needs no root view in a browser, and importing one would put the whole library in the entry bundle.
export { View as GestureRootView } from 'react-native';
