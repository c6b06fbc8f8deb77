import { fireEvent, screen } from '@testing-library/react-native';
import { advanceAppTime } from './interactions';

export async function holdSosButton() {
  await fireEvent(await screen.findByRole('button', { name: 'SOS' }), 'pressIn');
  await advanceAppTime(1000);
}
