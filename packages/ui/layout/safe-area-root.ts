// On a phone, expo-router's own provider measures the safe area.
export { Fragment as SafeAreaRoot } from 'react';
