import type { Group } from '@campus-ride/domain/groups/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { Banner } from '@campus-ride/ui/components/states/banner';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { formatFirstNames } from './format-first-names';

// Indexed by the number of members who remain. A re-quoted group has at most two.
const SPLIT_DESCRIPTIONS = ['you’re riding alone', 'the fare is split between two', 'the fare is split between three'];

function describeRequote({ members }: Group, previousSharePesewas: number): string {
  const droppedMembers = members.filter((member) => member.sharePesewas === null);
  const split = SPLIT_DESCRIPTIONS[members.length - droppedMembers.length];
  return `It was ${formatCedis(previousSharePesewas)}. ${formatFirstNames(droppedMembers)} can’t make it, so ${split}.`;
}

/** Returns null when the group is waiting for no one. */
function describeWait({ organiser, members, requote }: Group): { title: string; message: string } | null {
  if (requote) {
    return {
      title: `Waiting for ${getFirstName(organiser.name)} to confirm`,
      message: 'A seat was dropped, so the shares have changed.',
    };
  }

  const pendingMembers = members.filter((member) => member.status === 'pending');
  if (pendingMembers.length > 0) {
    return {
      title: `Waiting for ${formatFirstNames(pendingMembers)}`,
      message: 'If a friend doesn’t accept, their seat is dropped and the fare is split again.',
    };
  }

  const lateRiders = [organiser, ...members].filter((rider) => rider.isLate);
  if (lateRiders.length === 0) return null;
  return {
    title: `Waiting for ${formatFirstNames(lateRiders.map((rider) => (rider.isViewer ? { name: 'you' } : rider)))}`,
    message: organiser.isLate
      ? 'An earlier ride hasn’t ended. We’ll look for a driver as soon as it does.'
      : 'An earlier ride hasn’t ended. We’ll wait until the pickup time, then drop the seat.',
  };
}

function describeReadyGroup({ organiser, members }: Group): { title: string; message: string } {
  const ridingMembers = members.filter((member) => member.sharePesewas !== null);
  if (ridingMembers.length === 0) {
    return { title: 'You’re riding alone', message: 'We’ll let you know when a driver is on the way.' };
  }

  const otherRiders = [organiser, ...ridingMembers].filter((rider) => !rider.isViewer);
  return {
    title:
      ridingMembers.length === members.length ? 'Everyone’s in' : `You’re riding with ${formatFirstNames(otherRiders)}`,
    message: 'We’ll let you all know when a driver is on the way.',
  };
}

export function GroupStatusBanner({ group }: { group: Group }): ReactElement {
  const { organiser, requote } = group;
  if (requote && organiser.isViewer) {
    return (
      <Banner
        tone="warning"
        title={`Your share is now ${formatCedis(organiser.sharePesewas)}`}
        message={describeRequote(group, requote.previousSharePesewas)}
      />
    );
  }

  const waitText = describeWait(group);
  if (waitText) return <Banner icon={Hourglass} {...waitText} />;
  return <Banner tone="primary" icon={CircleCheck} {...describeReadyGroup(group)} />;
}
