import { MAX_REPORT_YEAR_COUNT, reportPeriodSchema, type ReportPeriod } from '@campus-ride/domain/console/reports';
import { convertToCampusTime } from '@campus-ride/domain/time/campus-time';
import { Button, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useDisclosure } from '@mantine/hooks';
import type { Dayjs } from 'dayjs';
import { Calendar } from 'lucide-react';
import type { ReactElement } from 'react';
import { getServerTime } from '../../api/server-clock';
import { Dialog } from '../../components/dialog';

interface PeriodPickerProps {
  period: ReportPeriod;
  onChange: (period: ReportPeriod) => void;
}

function buildPeriod(from: Dayjs, to: Dayjs): ReportPeriod {
  return { from: from.format('YYYY-MM-DD'), to: to.format('YYYY-MM-DD') };
}

/** The period ends today. */
export function buildRecentPeriod(dayCount: number): ReportPeriod {
  const today = convertToCampusTime(getServerTime());
  return buildPeriod(today.subtract(dayCount - 1, 'day'), today);
}

function listPresets(): [label: string, period: ReportPeriod][] {
  const today = convertToCampusTime(getServerTime());
  const lastMonth = today.subtract(1, 'month');

  return [
    ['Last 7 days', buildRecentPeriod(7)],
    ['Last 30 days', buildRecentPeriod(30)],
    ['This month', buildPeriod(today.startOf('month'), today)],
    ['Last month', buildPeriod(lastMonth.startOf('month'), lastMonth.endOf('month'))],
  ];
}

/** For example `1 Nov – 30 Nov 2026`. */
function formatPeriod(period: ReportPeriod): string {
  const from = convertToCampusTime(period.from);
  const to = convertToCampusTime(period.to);
  const endText = to.format('D MMM YYYY');
  return from.isSame(to) ? endText : `${from.format(from.isSame(to, 'year') ? 'D MMM' : 'D MMM YYYY')} – ${endText}`;
}

function PeriodForm({ period, onChange }: PeriodPickerProps): ReactElement {
  const form = useForm<ReportPeriod>({
    initialValues: period,
    validate: {
      to: (_, values) =>
        reportPeriodSchema.safeParse(values).success
          ? null
          : `Enter both dates in order, up to ${MAX_REPORT_YEAR_COUNT} years apart.`,
    },
  });

  return (
    <form noValidate onSubmit={form.onSubmit((values) => onChange(values))}>
      <Stack>
        <SimpleGrid cols={2} spacing="xs">
          {listPresets().map(([label, preset]) => (
            <Button key={label} variant="default" onClick={() => onChange(preset)}>
              {label}
            </Button>
          ))}
          <TextInput label="First day" type="date" {...form.getInputProps('from')} />
          <TextInput label="Last day" type="date" {...form.getInputProps('to')} />
        </SimpleGrid>
        <Button type="submit">Show report</Button>
      </Stack>
    </form>
  );
}

export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactElement {
  const [isOpen, dialog] = useDisclosure();

  function selectPeriod(selectedPeriod: ReportPeriod): void {
    onChange(selectedPeriod);
    dialog.close();
  }

  return (
    <>
      <Button variant="default" aria-haspopup="dialog" leftSection={<Calendar size={16} />} onClick={dialog.open}>
        {formatPeriod(period)}
      </Button>
      {isOpen && (
        <Dialog title="Report dates" onClose={dialog.close}>
          <PeriodForm period={period} onChange={selectPeriod} />
        </Dialog>
      )}
    </>
  );
}
