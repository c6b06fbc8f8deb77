import * as pins from '@campus-ride/domain/pins/endpoints';
import * as routines from '@campus-ride/domain/routines/endpoints';
import * as savedTrips from '@campus-ride/domain/saved-trips/endpoints';
import { enterText, pressButton, pressControl } from '@campus-ride/test-support/native/interactions';
import { chooseLocation, dragMapTo } from '@campus-ride/test-support/native/trip-plan-screens';
import { saveTestPin } from '@campus-ride/test-support/pins';
import { saveTestRoutine } from '@campus-ride/test-support/routines';
import { SAMPLE_POSITIONS } from '@campus-ride/test-support/sample-positions';
import { saveTestTrip } from '@campus-ride/test-support/saved-trips';
import type { LostResponseRow } from './lost-response-row';
import { openReceipt, openRiderScreen } from './open-rider-screen';
import { pressButtons } from './press-buttons';

const EDIT_ROUTINE_LABEL = 'Edit the 7:30 am routine to Main Library';
const RIDE_DATE = 'Fri 22 Jan, 7:30 am';

function openSavedPins() {
  return openRiderScreen('/account/saved-pins', (app, rider) => saveTestPin(app, rider, 'Choir'));
}

function openRoutines() {
  return openRiderScreen('/rides?tab=routines', saveTestRoutine);
}

function toggleRoutine() {
  return pressControl('switch', '7:30 am routine to Main Library');
}

export const SAVED_ITEM_ROWS: LostResponseRow[] = [
  {
    endpoint: pins.createPinEndpoint,
    arrange: () => openRiderScreen('/plan'),
    async act() {
      await pressButton(/^Drop pin/);
      await dragMapTo(SAMPLE_POSITIONS.nearGreatHall);
      await pressButton('Add label');
      await enterText('Label', 'Choir');
      await pressButton('Save and confirm');
    },
    repeat: () => pressButton('Save and confirm'),
    expectedText: 'Choir',
    expectedRows: { table: 'pins', count: 1 },
  },
  {
    endpoint: pins.renamePinEndpoint,
    arrange: openSavedPins,
    async act() {
      await pressButton('Rename Choir');
      await enterText('Label', 'Band');
      await pressButton('Save');
    },
    repeat: () => pressButton('Save'),
    expectedText: 'Band',
    expectedRows: { table: 'pins', where: { label: 'Band' }, count: 1 },
  },
  {
    endpoint: pins.deletePinEndpoint,
    arrange: openSavedPins,
    act: () => pressButtons('Delete Choir', 'Delete pin'),
    repeat: () => pressButton('Delete pin'),
    expectedText: 'No saved pins',
    expectedRows: { table: 'pins', count: 0 },
  },
  {
    endpoint: savedTrips.saveTripEndpoint,
    arrange: openReceipt,
    act: () => pressButton('Save this trip'),
    expectedText: 'Trip saved',
    expectedRows: { table: 'savedTrips', count: 1 },
  },
  {
    endpoint: savedTrips.deleteSavedTripEndpoint,
    arrange: () => openRiderScreen('/account/saved-trips', saveTestTrip),
    act: () => pressButtons('Delete the trip to Main Library', 'Delete trip'),
    repeat: () => pressButton('Delete trip'),
    expectedText: 'No saved trips',
    expectedRows: { table: 'savedTrips', count: 0 },
  },
  {
    endpoint: routines.saveRoutineEndpoint,
    arrange: () => openRiderScreen('/rides?tab=routines'),
    async act() {
      await pressButtons('New routine', 'Choose stops');
      await chooseLocation('Destination', 'Engineering');
      await chooseLocation('Pickup', 'Unity Hall');
      await pressButton(/^Save/);
    },
    repeat: () => pressButton(/^Save/),
    expectedText: /^Routine saved/,
    expectedRows: { table: 'routines', count: 1 },
  },
  {
    endpoint: routines.setRoutineStatusEndpoint,
    async arrange() {
      const context = await openRoutines();
      await toggleRoutine();
      return context;
    },
    act: () => pressButton('Pause and cancel the ride'),
    repeat: toggleRoutine,
    expectedText: /^Paused/,
    expectedRows: { table: 'routines', where: { status: 'paused' }, count: 1 },
  },
  {
    endpoint: routines.skipRoutineRideEndpoint,
    arrange: openRoutines,
    act: () => pressButtons(EDIT_ROUTINE_LABEL, /See or skip dates/, `Skip: ${RIDE_DATE}`),
    repeat: () => pressButton(`Skip: ${RIDE_DATE}`),
    expectedText: 'Undo',
    expectedRows: { table: 'routineOccurrences', where: { date: '2027-01-22' }, count: 1 },
  },
  {
    endpoint: routines.restoreRoutineRideEndpoint,
    arrange: openRoutines,
    act: () => pressButtons(EDIT_ROUTINE_LABEL, /See or skip dates/, `Skip: ${RIDE_DATE}`, `Undo: ${RIDE_DATE}`),
    repeat: () => pressButton(`Undo: ${RIDE_DATE}`),
    expectedText: RIDE_DATE,
    removedText: 'Undo',
    expectedRows: { table: 'routineOccurrences', where: { date: '2027-01-22' }, count: 0 },
  },
  {
    endpoint: routines.deleteRoutineEndpoint,
    arrange: openRoutines,
    act: () => pressButtons(EDIT_ROUTINE_LABEL, 'Delete this routine', 'Delete routine'),
    repeat: () => pressButton('Delete routine'),
    expectedText: 'No routines yet',
    expectedRows: { table: 'routines', count: 0 },
  },
];
