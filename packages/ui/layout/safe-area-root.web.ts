// In a browser, expo-router's own provider always reports zero insets.
export { SafeAreaProvider as SafeAreaRoot } from 'react-native-safe-area-context';
