import { Platform } from 'react-native';
import { fireEvent, openApp, press, screen, server, type } from './support';
import { androidDialog } from './support/fakes/datePicker';

const DEADLINE = 'Deadline (optional)';

/** Answers as the platform's own picker does, and gives the time at which it had opened. */
async function pick(fieldLabel: string, date: Date): Promise<Date> {
  const answer = { timestamp: date.getTime(), utcOffset: -date.getTimezoneOffset() };
  androidDialog.mockResolvedValue({ action: 'dateSetAction', ...answer });
  await press(fieldLabel);
  if (Platform.OS === 'android') return new Date(androidDialog.mock.lastCall[0].value);

  const calendar = await screen.findByTestId('calendar');
  const opened = new Date(calendar.props.date);
  fireEvent(calendar, 'change', { nativeEvent: answer });
  await press(/^Use /);
  return opened;
}

test("the deadline comes from the system's date picker, as the day that it showed", async () => {
  const poster = await server.member('Inês Tear');
  await openApp(poster, '/opportunity/new');
  await type('Title', 'Loom tuner');
  await type('Description', 'Forty rapier looms.');
  await press('Design');
  await press(/^Country/);
  await press('Albania');

  // The first and the last minute of a local day: outside UTC, one of them is another day there.
  await pick(DEADLINE, new Date(2090, 2, 1, 0, 0));
  const reopened = await pick(`${DEADLINE}: 1 Mar 2090`, new Date(2090, 2, 5, 23, 59));
  expect(reopened.toDateString()).toBe(new Date(2090, 2, 1).toDateString());
  await screen.findByLabelText(`${DEADLINE}: 5 Mar 2090`);

  await press(`Clear ${DEADLINE}`);
  await pick(DEADLINE, new Date(2090, 11, 31, 23, 59));
  await screen.findByLabelText(`${DEADLINE}: 31 Dec 2090`);
  await press('Post');

  await screen.findByLabelText('View applicants (0)');
  const { items } = await server.send(poster, 'GET', '/me/opportunities');
  expect(items).toMatchObject([{ title: 'Loom tuner', deadline: '2090-12-31' }]);
});
