import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { launch, signedInAccount } from './support/launch';

test('a search opens in the in-app browser, which Back and Close both leave', async () => {
  const trip = await (await signedInAccount()).addTrip();
  await launch(`vacationcountdown://trips/${trip.id}/book`);
  await userEvent.press(await screen.findByText('Cars'));
  expect((await screen.findByTestId('site')).props.source.uri).toContain('kayak.com/cars/Tokyo');
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(screen.queryByTestId('site')).toBeNull();

  await userEvent.press(screen.getByText('Stays'));
  fireEvent(await screen.findByTestId('site'), 'navigationStateChange', { canGoBack: true });
  await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(screen.queryByTestId('site')).toBeNull();
});
