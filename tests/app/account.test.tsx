import { PASSWORD } from '../support/client';
import {
  fill,
  fireEvent,
  fromNativeView,
  openApp,
  openTab,
  screen,
  see,
  seeNo,
  tap,
  waitFor,
} from './support/phone';
import { useServerProcess } from './support/useServerProcess';

const server = useServerProcess();

const emailedCode = ({ email }) =>
  waitFor(async () => /\d{6}/.exec((await server.mailTo(email))[0].text)[0]);

test('drops an ended rental from Profile, and keeps its plate on old invoices', async () => {
  const { driver } = await server.finished();
  await openApp(server, driver);
  await openTab('Profile');
  await tap('ABC123');
  fireEvent(await screen.findByLabelText('Rental'), 'valueChange', true);
  fireEvent(
    await screen.findByLabelText('Auto-delete at end'),
    'valueChange',
    true,
  );
  await tap(/^Rental ends/);
  await fromNativeView('picker', 'onPick', new Date(await server.timeIn(1)));
  await tap('Save');
  await see('IL · Rental');

  await server.advance(2);
  await server.runJob('expire-rentals');
  await openTab('History');
  await tap('Harbor Deck');
  await see(/^Invoice /);
  expect(screen.getByText('ABC123')).toBeVisible();
  await tap('Back');
  await openTab('Profile');
  await seeNo('ABC123');
});

test('shows why a password is weak, and keeps what was typed', async () => {
  await openApp(server);
  await tap('Create an account');

  await fill({
    'Full name': 'Ana',
    Email: 'ana@example.com',
    Phone: '312 555 0111',
    Password: 'password1',
  });
  await tap('Register');

  expect(await screen.findByRole('alert')).toHaveTextContent(/password/i);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ana@example.com');
});

test('shows a refusal that belongs to no field in a toast', async () => {
  await openApp(server);
  await tap('Sign in');

  await fill({ Email: 'nobody@example.com', Password: PASSWORD });
  await tap('Sign in');

  expect(await see('The email or password is not right')).toBeOnTheScreen();
});

test('signs in with an emailed code and a new password', async () => {
  const user = await server.newUser();
  await openApp(server);
  await tap('Sign in');
  await tap('Forgot your password?');
  await fill({ Email: ` ${user.email.toUpperCase()} ` });
  await tap('Email me a code');

  await fill({
    '6-digit code': await emailedCode(user),
    'New password': 'seven green lanterns drift',
  });
  await tap('Set password');

  expect(await see('How long will you stay?')).toBeVisible();
});

test('believes the server, not the return address, about a saved card', async () => {
  const { network } = await openApp(server, await server.newUser());
  await openTab('Profile');
  await tap('Add a card');

  await fromNativeView(
    'hosted-page',
    'shouldLoad',
    `${network.url}/auth/card-return?status=succeeded`,
  );

  expect(await see('No card was saved')).toBeOnTheScreen();
});

test('shares an invoice as a PDF', async () => {
  const { driver, invoice } = await server.finished();
  const { device } = await openApp(server, driver);
  await openTab('History');
  await tap('Harbor Deck');

  await tap('View, save or share PDF');
  await tap('Share');

  expect(device.files.share.mock.lastCall).toMatchObject([
    {
      name: `Liftlane-${invoice.number}.pdf`,
      text: expect.stringMatching(/^%PDF/),
    },
  ]);
});

test('returns to Welcome once the account is deleted', async () => {
  const user = await server.newUser();
  await openApp(server, user);
  await openTab('Profile');
  await tap('Delete account');

  await fill({ Password: PASSWORD });
  await tap('Delete my account');

  await see('Create an account');
  expect((await user.send('GET', '/me')).status).toBe(401);
});
