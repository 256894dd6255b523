import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from '@/Components/Common';
import { Navigator } from './Navigator';

const First = ({ navigation }) => (
  <Button title="Open" onPress={() => navigation.navigate('Broken')} />
);

function Broken() {
  throw new Error('A fault in a screen');
}

it('a screen that throws shows a calm way back to the start', async () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <Navigator
      screens={[
        { name: 'First', component: First },
        { name: 'Broken', component: Broken },
      ]}
    />,
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Open' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Back to the start' }));
  expect(await screen.findByRole('button', { name: 'Open' })).toBeOnTheScreen();
});
