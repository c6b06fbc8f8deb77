import { DRIVER_RATE_DAY_COUNT, getDriverRecordEndpoint, type DriverRecord } from '@campus-ride/domain/console/drivers';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { Anchor, Group, SimpleGrid } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link, useParams } from 'react-router';
import { useApiQuery } from '../../api/use-api-query';
import { FactList } from '../../components/fact-list';
import { formatFullDate } from '../../components/format-timestamp';
import { Page } from '../../components/page';
import { QueryState } from '../../components/query-state';
import { RecordColumns } from '../../components/record-columns';
import { Section } from '../../components/section';
import { StatCard } from '../../components/stat-card';
import { useIsAdmin } from '../../session/session-context';
import { DriverActions } from './driver-actions';
import { DriverPhoto } from './driver-photo';
import { DriverBadges } from './driver-summary';
import {
  formatAcceptanceRate,
  formatDriverVehicle,
  formatOptionalDate,
  formatRating,
  formatUnpaidCashRate,
} from './format-driver';

const RATE_PERIOD = `in ${DRIVER_RATE_DAY_COUNT} days`;

function DriverFigures({ driver }: { driver: DriverRecord }): ReactElement {
  const { acceptedOfferCount, offerCount, unpaidCashClaimCount, cashFareCount } = driver;
  const unpaidFaresText =
    cashFareCount === null ? 'None' : `${unpaidCashClaimCount} of ${formatCount(cashFareCount, 'cash fare')}`;

  return (
    <SimpleGrid cols={{ base: 2, md: 4 }}>
      <StatCard
        label="Rating"
        value={formatRating(driver)}
        caption={`From ${formatCount(driver.ratingCount, 'rating')}`}
      />
      <StatCard label="Rides" value={driver.tripCount} caption={`Completed ${RATE_PERIOD}`} />
      <StatCard
        label="Offers accepted"
        value={formatAcceptanceRate(driver)}
        caption={`${acceptedOfferCount} of ${formatCount(offerCount, 'offer')} ${RATE_PERIOD}`}
      />
      <StatCard
        label="Unpaid-cash claims"
        value={formatUnpaidCashRate(driver)}
        caption={`${unpaidFaresText} ${RATE_PERIOD}`}
      />
    </SimpleGrid>
  );
}

function DriverAccount({ driver }: { driver: DriverRecord }): ReactElement {
  const isAdmin = useIsAdmin();

  return (
    <Section title="Account">
      <FactList
        facts={[
          { label: 'Email', value: driver.email },
          { label: 'Phone', value: driver.phone && formatPhoneNumber(driver.phone) },
          { label: 'Driver since', value: formatFullDate(driver.createdAt) },
        ]}
      />
      <Group>
        <Anchor component={Link} to={`/riders/${driver.id}`}>
          Open account
        </Anchor>
        {isAdmin && (
          <Anchor component={Link} to={`/audit-log?subjectId=${driver.id}`}>
            See changes
          </Anchor>
        )}
      </Group>
    </Section>
  );
}

function DriverContent({ driver }: { driver: DriverRecord }): ReactElement {
  const isDeleted = driver.status === 'deleted';
  const isEditable = useIsAdmin() && !isDeleted;

  return (
    <Page
      title={driver.name}
      badge={<DriverBadges driver={driver} />}
      actions={!isDeleted && <DriverActions driver={driver} isEditable={isEditable} />}
    >
      <DriverFigures driver={driver} />
      <RecordColumns
        aside={
          <>
            <DriverPhoto driver={driver} isEditable={isEditable} />
            <DriverAccount driver={driver} />
          </>
        }
      >
        <Section title="Car" description="Drivers may share a car. One at a time is on duty in it.">
          <FactList
            facts={[
              { label: 'Car', value: formatDriverVehicle(driver) },
              { label: 'Number plate', value: driver.plate },
              { label: 'Passenger seats', value: driver.seatCapacity },
            ]}
          />
        </Section>
        <Section title="Documents" description="They can’t go on duty after either date.">
          <FactList
            facts={[
              { label: 'Licence valid until', value: formatOptionalDate(driver.licenseExpiresOn) ?? 'Not recorded' },
              {
                label: 'Insurance valid until',
                value: formatOptionalDate(driver.insuranceExpiresOn) ?? 'Not recorded',
              },
            ]}
          />
        </Section>
      </RecordColumns>
    </Page>
  );
}

export function DriverPage(): ReactElement {
  const { id = '' } = useParams();
  const driverQuery = useApiQuery(getDriverRecordEndpoint, { params: { id } });
  return (
    <QueryState query={driverQuery} isFullPage>
      {(driver) => <DriverContent driver={driver} />}
    </QueryState>
  );
}
