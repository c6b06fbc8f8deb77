import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
// The web ignores @2x and @3x files, so car.web.png holds the largest one.
import carImageSource from './car.png';

/** The container is square so that the image fits inside it at any heading. */
export function CarImage({ headingDegrees }: { headingDegrees: SharedValue<number> }): ReactElement {
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${headingDegrees.get()}deg` }] }));

  return (
    <View style={styles.container}>
      <Animated.View style={rotationStyle}>
        <Image source={carImageSource} style={styles.image} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
  image: { width: 24, height: 42 },
});
