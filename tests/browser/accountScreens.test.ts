import { describe, test } from 'vitest';
import { SECOND_CARD } from '../support/client';
import { useServer } from '../support/useServer';
import { LONG_DRIVER } from './longNames';
import { LARGE_PHONE, SMALL_PHONE, usePreview } from './usePreview';

const server = useServer();
const preview = usePreview(server);

describe.each([SMALL_PHONE, LARGE_PHONE])('at $width × $height', size => {
  test('a visitor’s screens are accessible', async () => {
    const phone = await preview.openPhone(size);
    await phone.inspect('welcome', 'Create an account');
    await phone.tap('Create an account');
    await phone.inspect('register', 'Full name');
    await phone.tap('Register');
    await phone.inspect('register-errors', 'Enter your name');
    await phone.tap('Back');
    await phone.tap('Sign in');
    await phone.fill({ Email: 'ana@example.com' });
    await phone.inspect('sign-in', 'Welcome back');
    await phone.tap('Forgot your password?');
    await phone.inspect('forgot-password', 'Email me a code');
    await phone.tap('Email me a code');
    await phone.inspect('reset-password', 'Check your email');
  });

  test('a new driver’s empty screens are accessible', async () => {
    const phone = await preview.openPhone(size);
    await phone.signIn(await server.newUser());
    await phone.inspect('garages-empty', 'No participating garages yet');
    await phone.openTab('History');
    await phone.inspect('history-empty', 'No stays yet');
    await phone.restartWith({ camera: 'blocked' });
    await phone.openTab('Scan');
    await phone.inspect('scan-denied', 'Open Settings');
  });

  test('the profile’s screens are accessible', async () => {
    const driver = await server.newDriver(LONG_DRIVER);
    await driver.addCard(SECOND_CARD);
    const phone = await preview.openPhone(size);
    await phone.signIn(driver);
    await phone.openTab('Profile');
    await phone.inspect('profile', 'Mastercard');

    for (const [name, row, text] of [
      ['cards', /^Visa/, 'Make default'],
      ['add-card', 'Add a card', 'By saving a card'],
      ['edit-account', 'Name and phone', 'Full name'],
      ['confirm-email', /^Receipts by email/, '6-digit code'],
      ['change-password', 'Change password', 'Current password'],
      ['about', 'About', 'OpenStreetMap'],
      ['delete-account', 'Delete account', 'cannot be undone'],
    ]) {
      await phone.tap(row);
      await phone.inspect(name, text);
      await phone.tap('Back');
    }
    await phone.inspect('profile-end', 'Sign out');

    await phone.tap(/^WWMM888800/);
    await phone.inspect('vehicle', 'Edit vehicle');
    await phone.tap('Rental', 'switch');
    await phone.tap('Save');
    await phone.inspect('vehicle-rental', 'Choose when the rental ends');
    await phone.tap('Back');
    await phone.inspect('discard', 'Discard your changes?');
  });
});
