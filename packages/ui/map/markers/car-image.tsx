import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
// One high-resolution file, because the web ignores @2x and @3x variants.
import carImageSource from './car-image.png';
import { PaintedCar } from './painted-car';

interface CarImageProps {
  headingDegrees: SharedValue<number>;
  paintColor: string | undefined;
}

/** The container is square so that the image fits inside it at any heading. */
export function CarImage({ headingDegrees, paintColor }: CarImageProps): ReactElement {
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${headingDegrees.get()}deg` }] }));

  return (
    <View style={styles.container}>
      <Animated.View style={rotationStyle}>
        {paintColor ? <PaintedCar paintColor={paintColor} /> : <Image source={carImageSource} style={styles.image} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: 56, height: 56, alignItems: 'center', justifyContent: 'center' },
  image: { width: 30, height: 50 },
});
