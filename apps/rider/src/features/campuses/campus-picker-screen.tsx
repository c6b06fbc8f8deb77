import { FormHeading } from '@campus-ride/client/forms/form-heading';
import { SignOutButton } from '@campus-ride/client/session/sign-out-button';
import { spacing } from '@campus-ride/ui/theme/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CampusFormScreen } from './campus-form-screen';

export function CampusPickerScreen(): ReactElement {
  return (
    <CampusFormScreen
      heading={
        <View style={styles.heading}>
          <FormHeading title="Where do you study?">
            Each campus has its own stops and fares. You can change this later.
          </FormHeading>
        </View>
      }
      submitLabel="Start riding"
      secondaryAction={<SignOutButton />}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xxl },
});
