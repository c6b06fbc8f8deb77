import {
  acceptGroupInviteEndpoint,
  confirmGroupRequoteEndpoint,
  declineGroupInviteEndpoint,
  dropAwaitedMembersEndpoint,
  getGroupEndpoint,
} from '@campus-ride/domain/groups/endpoints';
import type { Group } from '@campus-ride/domain/groups/schemas';
import type { TestUser } from '@campus-ride/test-support/users';
import type { SeededRandom } from './seeded-random.ts';
import { catchExpectedError, createSimulatedUser, type Simulation } from './simulation.ts';

const MAX_INVITEE_COUNT = 3;
/** An invitee declines, or accepts with a payment method. */
const ANSWERS = ['decline', 'cash', 'wallet'] as const;

interface SimulatedInvitee extends TestUser {
  answer: (typeof ANSWERS)[number];
}

export function createInvitees(simulation: Simulation, random: SeededRandom): Promise<SimulatedInvitee[]> {
  const answers = Array.from({ length: random.drawInteger(1, MAX_INVITEE_COUNT + 1) }, () => random.drawItem(ANSWERS));
  return Promise.all(answers.map(async (answer) => ({ ...(await createSimulatedUser(simulation)), answer })));
}

async function answerInvite({ acknowledged }: Simulation, group: Group, { id, api, answer }: SimulatedInvitee) {
  const member = group.members.find(({ inviteeId }) => inviteeId === id);
  if (!member) throw new Error(`group ${group.bookingId} has no invite for user ${id}`);

  const params = { id: member.inviteId };
  if (answer === 'decline') {
    await api.request(declineGroupInviteEndpoint, { params });
    return;
  }
  const acceptance = api.request(acceptGroupInviteEndpoint, { params, body: { paymentMethod: answer } });
  // On a slow machine, the invite can expire first.
  if (await catchExpectedError(acceptance, ['INVITE_CLOSED'])) acknowledged.memberIds.push(id);
}

/** The invitees answer concurrently, and the organiser confirms any re-quote, which starts dispatch. */
export async function assembleGroup(
  simulation: Simulation,
  { api }: TestUser,
  invitees: SimulatedInvitee[],
  bookingId: string,
) {
  const params = { id: bookingId };
  const group = await api.request(getGroupEndpoint, { params });
  await Promise.all(invitees.map((invitee) => answerInvite(simulation, group, invitee)));

  const { organiser, requote } = await api.request(dropAwaitedMembersEndpoint, { params });
  if (!requote) return;
  await api.request(confirmGroupRequoteEndpoint, { params, body: { expectedSharePesewas: organiser.sharePesewas } });
}
