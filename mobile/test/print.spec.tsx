import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import Printer from 'react-native-print';
import Share from 'react-native-share';
import { daysFromNow, launch, signedInAccount } from './support/launch';

const press = async name => userEvent.press(await screen.findByRole('button', { name }));

test('the phone prints, reports a failed PDF, and shares the file on the next try', async () => {
  const account = await signedInAccount();
  const trip = await account.addTrip({ name: '../Tokyo #1?', endDate: daysFromNow(61) });
  await account.unlock(trip);
  await account.call('POST', `/trips/${trip.id}/plan/generate`, { scope: 'all' });
  await launch(`vacationcountdown://trips/${trip.id}`);

  await press('Print');
  expect(Printer.print).toHaveBeenCalledWith({
    jobName: 'Tokyo 1 plan',
    html: expect.stringContaining('Day 2'),
  });

  jest.mocked(generatePDF).mockRejectedValueOnce(new Error('No space left'));
  await press('Save PDF');
  await screen.findByText('The PDF could not be saved. Try again.');

  await press('Save PDF');
  await waitFor(() =>
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/Tokyo%201%20plan.pdf',
      type: 'application/pdf',
      failOnCancel: false,
    }),
  );
  expect(screen.queryByText(/could not be saved/)).toBeNull();
});
