import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../src/navigation/routes';
import { launch, signedInAccount } from './support/launch';

test('the fifth question is answered, and the sixth opens the Paywall unsent', async () => {
  const account = await signedInAccount();
  const trip = await account.addTrip();
  const thread = `/trips/${trip.id}/questions`;
  for (let asked = 0; asked < 4; asked++) {
    await account.call('POST', thread, { text: 'What will the weather be like?' });
  }
  await launch(`vacationcountdown:/${thread}`);
  await screen.findByText('1 of 5 left');
  const field = screen.getByLabelText('Your question');

  fireEvent.changeText(field, ' What should we pack? ');
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
  await screen.findByText('0 of 5 left');
  const fifth = (await account.call('GET', thread))[4];
  expect(fifth.text).toBe('What should we pack?');
  expect(await screen.findByText(fifth.answer)).toBeOnTheScreen();
  expect(field).toHaveDisplayValue('');

  fireEvent.changeText(field, 'Will it rain?');
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Paywall',
      params: { tripId: trip.id, wanted: 'ask' },
    }),
  );
  expect(field).toHaveDisplayValue('Will it rain?');
  expect(await account.call('GET', thread)).toHaveLength(5);
});
