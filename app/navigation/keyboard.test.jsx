import { indexCourse } from '@tenleaf/rules';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { renderApp, tap } from '../../test/app/renderApp';
import { createFakeApi } from '../../test/fakeApi/createFakeApi';
import { abstractUnits } from '../../test/rules/abstractCourse';

const [SCREEN, KEYBOARD, HOME_BAR] = [800, 300, 34];

async function layOutAvoiders() {
  const avoiders = screen.UNSAFE_getAllByType(KeyboardAvoidingView);
  const views = avoiders.map((avoider) => avoider.find(({ type }) => type === 'View'));
  const event = { persist() {}, nativeEvent: { layout: { y: 0, height: SCREEN } } };
  await act(async () => views.forEach((view) => view.props.onLayout(event)));
  return views.at(-1);
}

it('the gate’s second step ends at the keyboard that its first step opened', async () => {
  jest.useFakeTimers();
  useSafeAreaInsets.mockReturnValue({ top: 0, right: 0, bottom: HOME_BAR, left: 0 });
  const fakeApi = createFakeApi({ course: indexCourse(abstractUnits()) });
  await renderApp(fakeApi, fakeApi.addFamily({ nickname: 'Mina' }));
  await tap('Parent area');
  await layOutAvoiders();
  await act(async () =>
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: SCREEN - KEYBOARD, height: KEYBOARD },
    }),
  );

  const [first, second] = screen.getByText(/×/).props.children.split('×');
  fireEvent.changeText(screen.getByLabelText('Answer'), String(first * second));
  await tap('Continue');

  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  expect(await layOutAvoiders()).toHaveStyle({ paddingBottom: KEYBOARD - HOME_BAR });
});
