import { screen, waitFor } from '@testing-library/react-native/pure';
import { DeviceEventEmitter, Modal } from 'react-native';
import {
  control,
  countByRole,
  see,
  signUp,
  startSession,
  takePhotos,
  tap,
} from './support/app';

/** An open Modal takes the key before the rest of the app hears of it. */
const pressBack = () => {
  const [modal] = screen.UNSAFE_queryAllByType(Modal);
  if (modal) modal.props.onRequestClose();
  else DeviceEventEmitter.emit('hardwareBackPress');
};

test('Back closes the sheet, then the selection, then the session', async () => {
  await signUp();
  await startSession();
  await takePhotos(1);
  await tap('Done');
  await tap('Select');
  await tap(/^Photo 1/, 'checkbox');
  await tap('Share');
  await control('Create link');

  pressBack();
  await waitFor(() => expect(countByRole('button', 'Create link')).toBe(0));
  await see('1 selected');
  pressBack();
  await control('Share session');
  pressBack();
  await control(/Elm Street/, 'link');
});
