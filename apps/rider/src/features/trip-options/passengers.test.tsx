import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { enterText, pressButton } from '@campus-ride/test-support/native/interactions';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import {
  enterGuest,
  findBookButton,
  openTripOptions,
  selectPaymentMethod,
  selectRadio,
} from '@campus-ride/test-support/native/trip-options-screen';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { grantTestPass } from '@campus-ride/test-support/wallet';
import { screen } from '@testing-library/react-native';

let app: TestApp;
let rider: TestUser;

beforeEach(async () => {
  app = await startTestApp();
  rider = await createTestRider(app);
});

describe('adding invitees', () => {
  async function openInviteSheet() {
    await createTestRider(app, { name: 'Esi Boateng', phone: '+233241234567' });
    const { device } = await openTripOptions(app, { rider });
    await pressButton('For me');
    await selectRadio(/^With friends/);
    return device;
  }

  async function addInvitee(phoneText: string) {
    await enterText('Friend’s mobile number', phoneText);
    await pressButton('Add friend');
  }

  test("books a group at the organiser's share", async () => {
    await openInviteSheet();
    await addInvitee('024 123 4567');
    await pressButton('Done');

    await pressButton('Book · GH₵6');

    expect(await screen.findByText('Waiting for Esi')).toBeOnTheScreen();
  });

  test('adds an invitee from the contact picker', async () => {
    const device = await openInviteSheet();
    device.contacts.pickedPhoneNumbers = ['+233 (024) 123-4567', '0241234567', '030 221 3456'];

    await pressButton('Choose from contacts');

    expect(await screen.findByText('Esi B.')).toBeOnTheScreen();
  });

  test('looks up only the chosen number of a contact with several', async () => {
    const device = await openInviteSheet();
    device.contacts.pickedPhoneNumbers = ['0209876543', '0241234567'];
    await pressButton('Choose from contacts');

    await pressButton('024 123 4567');

    await screen.findByText('Esi B.');
    expect(device.network.requests.filter((request) => request === 'POST /api/invitees/look-up')).toHaveLength(1);
  });

  test('adds an invitee by number when the contacts permission is denied', async () => {
    const device = await openInviteSheet();
    device.contacts.permission = 'denied';
    await pressButton('Choose from contacts');
    await screen.findByText('Contacts are off');

    await addInvitee('0241234567');

    expect(await screen.findByText('Esi B.')).toBeOnTheScreen();
  });

  test('keeps a number that has no account in the field, with the reason', async () => {
    await openInviteSheet();

    await addInvitee('020 987 6543');

    expect(await screen.findByText('No one on this campus uses Campus Ride with that number.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('020 987 6543')).toBeOnTheScreen();
  });

  test('refuses the same invitee twice', async () => {
    await openInviteSheet();
    await addInvitee('0241234567');
    await screen.findByText('Esi B.');

    await addInvitee('+233 24 123 4567');

    expect(await screen.findByText('Esi is already in your group.')).toBeOnTheScreen();
  });

  test('returns to the solo fare when the last invitee is removed', async () => {
    await openInviteSheet();
    await addInvitee('0241234567');

    await pressButton('Remove Esi B.');
    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Book · GH₵8' })).toBeOnTheScreen();
  });
});

describe('for someone else', () => {
  test('shows an error beside an invalid number', async () => {
    await openTripOptions(app, { rider });

    await enterGuest('Esi Boateng', '12345');
    await pressButton('Confirm passenger');

    expect(await screen.findByText(/Enter a Ghanaian mobile number/)).toBeOnTheScreen();
  });

  test('keeps typed text when the sheet is closed', async () => {
    await openTripOptions(app, { rider });
    await enterGuest('Esi Boateng', '024');

    await pressButton('Close');
    await pressButton('For me');
    await selectRadio(/^For someone else/);

    expect(await screen.findByLabelText('Their name')).toHaveDisplayValue('Esi Boateng');
  });

  test('does not apply a pass to a guest', async () => {
    await grantTestPass(app, rider, { rideCount: 3 });
    await openTripOptions(app, { rider });
    await selectPaymentMethod('Pass');
    await pressButton('Done');
    await findBookButton('GH₵0');

    await enterGuest('Esi Boateng', '024 555 0199');
    await pressButton('Confirm passenger');

    expect(await findBookButton('GH₵8')).toBeEnabled();
  });
});
