import { openApp, press, screen, server, type } from './support';

test('a pasted list becomes tags, its last part completes, and a refused one stays typed', async () => {
  const email = 'dyer@mill.example';
  await server.send({}, 'POST', '/auth/otp/request', { email });
  await openApp(await server.send({}, 'POST', '/auth/otp/verify', { email, code: await server.codeFor(email) }));
  await type('Name', 'Mei Lin');
  await press('Country');
  await type('Search', 'viet');
  await press('Vietnam');
  await press('Next');
  await press('Weaving');
  await press('Next');

  await type('Skills', 'Ikat；IKAT, ＣＡＤ\ncolor m');
  expect(screen.getByLabelText('Skills')).toHaveDisplayValue('color m');
  await press('Add Colour matching');
  expect(screen.getAllByLabelText(/^Remove /).map((tag) => tag.props.accessibilityLabel)).toEqual([
    'Remove Ikat',
    'Remove ＣＡＤ',
    'Remove Colour matching',
  ]);

  const tooLong = `${'x'.repeat(51)}, Denim`;
  await type('Skills', tooLong);
  expect(screen.getByText('A skill has at most 50 characters')).toBeOnTheScreen();
  expect(screen.getByLabelText('Skills')).toHaveDisplayValue(tooLong);

  await type('Skills', Array.from({ length: 30 }, (_, n) => `Weave ${n + 1}`).join(','));
  expect(screen.getAllByLabelText(/^Remove /)).toHaveLength(30);
  expect(screen.getByLabelText('Skills')).toHaveDisplayValue('Weave 28, Weave 29, Weave 30');
  expect(screen.getByText('Up to 30 skills')).toBeOnTheScreen();
});
