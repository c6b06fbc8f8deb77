import { sendMessageEndpoint, setPickupNoteEndpoint } from '@campus-ride/domain/messages/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceAppTime, enterText, pressButton } from '@campus-ride/test-support/native/interactions';
import { createMatchedRide } from '@campus-ride/test-support/ride-fixtures';
import type { LostResponseRow } from './lost-response-row';
import { openFixture } from './open-rider-screen';
import { pressButtons } from './press-buttons';

export const MESSAGE_ROWS: LostResponseRow[] = [
  {
    endpoint: sendMessageEndpoint,
    arrange: () => openFixture(createMatchedRide),
    act: () => pressButtons('Message', 'Send: I’m at the stop'),
    repeat: () => advanceAppTime(3 * SECOND_MS),
    expectedText: /^Sent · /,
    expectedRows: { table: 'bookingMessages', count: 1 },
  },
  {
    endpoint: setPickupNoteEndpoint,
    arrange: () => openFixture(createMatchedRide),
    async act() {
      await pressButton('Pickup note');
      await enterText('Where exactly?', 'Back gate');
      await pressButton('Save note');
    },
    repeat: () => pressButton('Save note'),
    expectedText: 'Pickup note: Back gate',
    expectedRows: { table: 'bookingMessages', count: 1 },
  },
];
