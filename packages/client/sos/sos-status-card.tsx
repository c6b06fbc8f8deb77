import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import type { TrustedContact } from '@campus-ride/domain/profile/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { BrandCard } from '@campus-ride/ui/components/containers/brand-card';
import { Card } from '@campus-ride/ui/components/containers/card';
import { Icon } from '@campus-ride/ui/components/symbols/icon';
import { Text } from '@campus-ride/ui/components/text/text';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { useTheme } from '@campus-ride/ui/theme/use-theme';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const ICON_SIZE = 32;

export function SosEnabledCard({ contact, onEdit }: { contact: TrustedContact; onEdit: () => void }): ReactElement {
  return (
    <BrandCard>
      <View style={styles.row}>
        <Icon icon={ShieldCheck} color="accent" size={ICON_SIZE} />
        <Text role="heading" variant="title" color="onBrandSurface">
          SOS is ready
        </Text>
      </View>
      <View style={styles.row}>
        <View style={styles.contact}>
          <Text variant="caption" color="onBrandSurfaceSecondary">
            Trusted contact
          </Text>
          <Text variant="label" color="onBrandSurface">
            {`${contact.name} · ${formatPhoneNumber(contact.phone).replaceAll(' ', '\u00a0')}`}
          </Text>
        </View>
        <Button
          variant="accent"
          size="compact"
          label="Change"
          accessibilityLabel="Change trusted contact"
          onPress={onEdit}
        />
      </View>
    </BrandCard>
  );
}

export function SosDisabledCard(): ReactElement {
  const { colors } = useTheme();

  return (
    <Card variant="filled" style={{ padding: spacing.xl, backgroundColor: colors.warningSoft }}>
      <View style={styles.row}>
        <Icon icon={ShieldOff} color="warning" size={ICON_SIZE} />
        <Text role="heading" variant="title" color="warning">
          SOS isn’t set up
        </Text>
      </View>
      <Text color="warning">Add someone you trust first. We text them only if you send an SOS.</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  contact: { flexGrow: 1, flexShrink: 1 },
});
