import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { getInitials } from '@campus-ride/domain/text/get-initials';
import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { size as sizeTokens } from '../../theme/tokens';
import { toneColors, type Tone } from '../../theme/tones';
import { Text } from '../text/text';
import { ToneCircle } from './tone-circle';

const SIZE_METRICS = {
  regular: { diameter: sizeTokens.iconCircle, textVariant: 'captionStrong' },
  medium: { diameter: 50, textVariant: 'subheading' },
  large: { diameter: 64, textVariant: 'heading' },
} as const;

interface AvatarProps {
  name: string;
  /** Replaces the initials. */
  photoUrl?: string | null;
  tone?: Tone;
  size?: keyof typeof SIZE_METRICS;
}

export function Avatar({ name, photoUrl, tone = 'primary', size = 'regular' }: AvatarProps): ReactElement {
  const { diameter, textVariant } = SIZE_METRICS[size];

  if (photoUrl) {
    return (
      <Image
        accessible
        accessibilityLabel={`Photo of ${getFirstName(name)}`}
        source={{ uri: photoUrl }}
        style={{ width: diameter, height: diameter, borderRadius: diameter / 2 }}
      />
    );
  }
  return (
    <ToneCircle tone={tone} diameter={diameter}>
      <Text variant={textVariant} color={toneColors[tone].foreground} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </ToneCircle>
  );
}
