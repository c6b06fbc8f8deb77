import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { useSmsComposer } from '@campus-ride/client/device/use-sms-composer';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { Card } from '@campus-ride/ui/components/containers/card';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Text } from '@campus-ride/ui/components/text/text';
import { CarIllustration } from '@campus-ride/ui/illustrations/car-illustration';
import { Screen } from '@campus-ride/ui/layout/screen';
import { spacing } from '@campus-ride/ui/theme/tokens';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function OffCampusScreen(): ReactElement {
  const { offCampus, operatorSmsNumber } = useCampus();
  const { seatPricePesewas, minSeatCount } = offCampus;
  const openComposer = useSmsComposer();
  const smsText = `Off-campus pickup request\nSeats: ${minSeatCount}\nFrom: \nTo: \nTime: `;

  const footer = (
    <Button
      label="Text the operator"
      icon={MessageSquareText}
      onPress={() => openComposer(operatorSmsNumber, smsText)}
    />
  );

  return (
    <Screen title="Off-campus pickups" navigation="back" footer={footer}>
      <Card variant="filled" style={styles.priceCard}>
        <CarIllustration width={168} passengerCount={2} />
        <View>
          <Text variant="title" align="center">
            {formatCedis(seatPricePesewas)} a seat
          </Text>
          <Text color="textSecondary" align="center">
            to anywhere on campus
          </Text>
        </View>
      </Card>
      <View>
        <ListRow
          icon={MapPinned}
          title="From near the campus"
          subtitle="For hostels and homes outside the gates"
          hasDivider
        />
        <ListRow
          icon={Users}
          title={`Minimum of ${formatCount(minSeatCount, 'seat')}`}
          subtitle={`From ${formatCedis(seatPricePesewas * minSeatCount)} for the group`}
          hasDivider
        />
        <ListRow
          icon={MessageSquareText}
          title="Arranged by text"
          subtitle={`Send the place, time and number of people to ${formatPhoneNumber(operatorSmsNumber)}`}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  priceCard: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xxxl },
});
