import { useProfile } from '@campus-ride/client/profile/use-profile';
import { Avatar } from '@campus-ride/ui/components/avatar';
import { IconButton } from '@campus-ride/ui/components/icon-button';
import { Text } from '@campus-ride/ui/components/text';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function ProfileSummary(): ReactElement {
  const { name, email } = useProfile();

  return (
    <View style={styles.summary}>
      <Avatar name={name} tone="primary" size="large" />
      <View style={styles.text}>
        <Text variant="heading" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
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
