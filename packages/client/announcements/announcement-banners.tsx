import {
  listDriverAnnouncementsEndpoint,
  listRiderAnnouncementsEndpoint,
} from '@campus-ride/domain/announcements/endpoints';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { useQuery } from '@tanstack/react-query';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useCampus } from '../campuses/use-campus';
import type { AppName } from '../device-types/device-services';
import { useApi } from '../runtime/use-api';
import { useServerTime } from '../time/use-server-time';

export function AnnouncementBanners({ appName }: { appName: AppName }): ReactElement[] {
  const api = useApi();
  const { id } = useCampus();
  const now = useServerTime(MINUTE_MS);
  const { data: announcements = [] } = useQuery({
    queryKey: ['announcements', appName, id],
    queryFn: () =>
      appName === 'driver'
        ? api.request(listDriverAnnouncementsEndpoint, {})
        : api.request(listRiderAnnouncementsEndpoint, { params: { id } }),
  });

  return announcements
    .filter((announcement) => new Date(announcement.endsAt) > now)
    .map((announcement) => <Banner key={announcement.id} icon={Megaphone} title={announcement.message} />);
}
