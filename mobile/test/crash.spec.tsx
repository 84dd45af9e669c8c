import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import CrashBoundary from '../src/components/CrashBoundary';

let broken;

function Fragile() {
  if (broken) {
    throw new TypeError('No trip for ana@example.com\n  at Hotel Sakura');
  }
  return <Text>Mended</Text>;
}

function crash() {
  broken = true;
  jest.clearAllMocks();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
}

test('a crashed screen can be tried again, with no Firebase config', () => {
  crash();
  broken = false;
  fireEvent.press(screen.getByText('Try again'));
  expect(screen.getByText('Mended')).toBeTruthy();
  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('a report holds the type and the frames, and none of the message', () => {
  jest.mocked(getApps).mockReturnValue([{}]);
  crash();
  const [, report] = jest.mocked(recordError).mock.calls[0];
  expect(report.message).toBe('TypeError');
  expect(report.stack).toContain('Fragile');
  expect(report.stack).not.toMatch(/ana@|Sakura/);
});
