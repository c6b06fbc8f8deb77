import { useProfile } from '@campus-ride/client/profile/use-profile';
import { IconButton } from '@campus-ride/ui/components/buttons/icon-button';
import { Avatar } from '@campus-ride/ui/components/symbols/avatar';
import { Text } from '@campus-ride/ui/components/text/text';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function ProfileSummary(): ReactElement {
  const { name, email } = useProfile();
  const { isNarrow } = useLayout();

  return (
    <View style={styles.summary}>
      {!isNarrow && <Avatar name={name} tone="primary" size="large" />}
      <View style={styles.text}>
        <Text variant="heading">{name}</Text>
        <Text variant="caption" color="textSecondary">
          {email}
        </Text>
      </View>
      <IconButton
        icon={Pencil}
        variant="filled"
        accessibilityLabel="Edit name"
        onPress={() => router.navigate('/account/name')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
