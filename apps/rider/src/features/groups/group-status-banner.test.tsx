import { render, screen } from '@testing-library/react-native';
import { GroupStatusBanner } from './group-status-banner';

const ORGANISER = { name: 'Ama Owusu', isViewer: true, isLate: false, sharePesewas: 600 };
const ESI = { name: 'Esi Boateng', isViewer: false, isLate: false, status: 'accepted', sharePesewas: 600 };
const DECLINED_YAW = { name: 'Yaw Osei', isViewer: false, isLate: false, status: 'declined', sharePesewas: null };

function renderBanner(members: object[], organiser = ORGANISER) {
  return render(<GroupStatusBanner group={{ organiser, members, requote: null }} />);
}

test('tells the organiser that they ride alone after every invitee declines', async () => {
  await renderBanner([DECLINED_YAW]);

  expect(screen.getByText('You’re riding alone')).toBeOnTheScreen();
});

test('tells the organiser who remains after one invitee declines', async () => {
  await renderBanner([ESI, DECLINED_YAW]);

  expect(screen.getByText('You’re riding with Esi')).toBeOnTheScreen();
});

test('tells a member on an earlier trip that the group is waiting for them', async () => {
  await renderBanner([{ ...ESI, isViewer: true, isLate: true }], { ...ORGANISER, isViewer: false });

  expect(screen.getByText('Waiting for you')).toBeOnTheScreen();
});
