// A browser keeps the focused field above the keyboard by itself, so plain views are enough.
export { Fragment as KeyboardProvider } from 'react';
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  Keyboard as KeyboardController,
  View as KeyboardStickyView,
} from 'react-native';
