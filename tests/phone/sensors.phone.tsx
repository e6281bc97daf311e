import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { cameraAccess } from '../../app/src/device/cameraPermission';
import {
  CameraPreview,
  type CameraHandle,
} from '../../app/src/device/CameraPreview';
import { DatePicker } from '../../app/src/device/DatePicker';
import { device } from '../../app/src/device/device';
import { keepAwake } from '../../app/src/device/keepAwake';
import { locate } from '../../app/src/device/location';
import { shareUrl } from '../../app/src/device/sharing';
import { nativeDelay, phone } from './fakes/phone';

const owner = { userId: device.newId(), sessionId: device.newId() };

const holdTime = () => jest.useFakeTimers({ doNotFake: ['setImmediate'] });
afterEach(() => jest.useRealTimers());

describe('the camera', () => {
  const mount = async () => {
    await cameraAccess({ ask: true });
    const ref = createRef<CameraHandle>();
    const ready = new Promise<void>((onReady) =>
      render(
        <CameraPreview
          {...{ ref, owner, onReady }}
          facing="back"
          flash="off"
          onError={() => {}}
        />,
      ),
    );
    return { capture: () => ref.current!.capture(), ready };
  };

  test('takes every one of a burst of taps', async () => {
    const { capture, ready } = await mount();
    await ready;
    const uris = await Promise.all([capture(), capture(), capture()]);
    expect(new Set(uris).size).toBe(3);
  });

  test('refuses a capture before it is ready, and does not hang', async () => {
    const { capture } = await mount();
    await expect(capture()).rejects.toThrow(/not ready/);
  });

  test.each(['nothing', 'error'] as const)(
    'says so when a capture gives %s, and takes the next',
    async (fault) => {
      const { capture, ready } = await mount();
      await ready;
      phone.cameraFaults = [fault];
      await expect(capture()).rejects.toThrow(/not taken/);
      expect(await capture()).toMatch(/^file:/);
    },
  );

  test('gives up on a capture that never answers, and rescues its shot', async () => {
    const { capture, ready } = await mount();
    await ready;
    holdTime();
    phone.cameraFaults = ['silent'];
    const refused = expect(capture()).rejects.toThrow(/not taken/);
    while (phone.photosOnDisk().length === 0) await nativeDelay();
    jest.advanceTimersByTime(15_000);
    await refused;
    await device.files.sweepCaches();
    expect(await device.files.list('pending', owner.userId)).toHaveLength(1);
  });
});

describe('location', () => {
  test('never prompts unless asked to', async () => {
    expect(await locate({ ask: false })).toBeNull();
    expect(phone.prompts).toEqual([]);
    const fix = { lat: 48.8584, lng: 2.2945, accuracy: 12 };
    expect(await locate({ ask: true })).toEqual(fix);
    expect(await locate({ ask: false })).toEqual(fix);
  });

  test.each([
    ['nothing', null, null],
    [
      'a recent fix',
      { latitude: 1, longitude: 2, accuracy: null },
      { lat: 1, lng: 2, accuracy: null },
    ],
  ])('gives %s after 10 s with no fix', async (_name, lastKnown, expected) => {
    Object.assign(phone, { fix: null, lastKnownFix: lastKnown });
    holdTime();
    const located = locate({ ask: true });
    await nativeDelay();
    jest.advanceTimersByTime(10_000);
    expect(await located).toEqual(expected);
  });
});

test('the network is followed with no probe, and read afresh on return', async () => {
  phone.setAirplaneMode(true);
  expect(device.connected.get()).toBe(false);
  phone.setAppState('background');
  expect(device.foreground.get()).toBe(false);
  phone.airplaneMode = false;
  phone.setAppState('active');
  await nativeDelay();
  expect(device.connected.get()).toBe(true);
  phone.setAppState('inactive');
  expect(device.foreground.get()).toBe(true);
  expect(phone.requests).toEqual([]);
});

test('the share sheet gets the link exactly once', async () => {
  expect(await shareUrl('https://a.example/s/1', 'Elm Street')).toBe(true);
  expect(phone.shared).toEqual(['https://a.example/s/1']);
});

test('the screen sleeps again, even when released at once', async () => {
  const release = keepAwake();
  expect(phone.awakeTags.size).toBe(1);
  release();
  await nativeDelay();
  expect(phone.awakeTags.size).toBe(0);
});

test('the date picker gives the day that was tapped', async () => {
  const onChange = jest.fn();
  const tapped = new Date(2027, 1, 3, 23, 59).getTime();
  phone.pickedDate = tapped;
  render(
    <DatePicker
      label="From"
      value="2027-01-06"
      color="#000"
      {...{ onChange }}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'From: Jan 6, 2027' }));
  if (Platform.OS === 'ios')
    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker' as never), 'change', {
      nativeEvent: { timestamp: tapped },
    });
  await waitFor(() => expect(onChange).toHaveBeenLastCalledWith('2027-02-03'));
});
