import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { httpClient, PASSWORD } from '../support/client';
import { refusal, refusalCode, useServer } from '../support/useServer';

const server = useServer();
const signIn = (email, password = PASSWORD) =>
  server.visitor.post('/auth/login', { email, password });
const refresh = ({ refreshToken }) =>
  server.visitor.post('/auth/refresh', { refreshToken });
const profileWith = ({ accessToken }) =>
  httpClient(server.url, accessToken).get('/me');
const guessWrong = (email, times) =>
  Promise.all(
    Array.from({ length: times }, () =>
      refusal(signIn(email, 'not the password')),
    ),
  );

describe('registering', () => {
  it('returns exactly the public fields of a user', async () => {
    const user = await server.newUser();
    expect(
      Object.keys(await user.get('/me'))
        .sort()
        .join(' '),
    ).toBe(
      'authUid createdAt defaultPaymentMethodId email emailConfirmed id name phone role',
    );
  });

  it('makes a driver, whatever role is asked for', async () => {
    expect((await server.newUser({ role: 'operator' })).role).toBe('driver');
  });

  it('refuses an email that is taken in another spelling', async () => {
    await server.newUser({ email: 'ana@example.com' });
    expect(
      await refusalCode(server.newUser({ email: ' Ana@Example.COM ' })),
    ).toBe('email_taken');
  });

  it.each([
    ['x7#Kq!', 'Use at least 8 characters.'],
    [
      'password123',
      'This is a commonly used password. Add another word or two.',
    ],
  ])('says why %s is too weak', async (password, reason) => {
    expect(await refusal(server.newUser({ password }))).toMatchObject({
      code: 'weak_password',
      fields: { password: reason },
    });
  });

  it.each([
    ['(312) 555-0100', 'US', '+13125550100'],
    ['\u202a+1 312.555.0100\u202c', 'DE', '+13125550100'],
    ['0171 / 234 56 78', 'DE', '+491712345678'],
    ['0044 7400 123456', 'FR', '+447400123456'],
  ])(
    'stores the phone %s typed in %s as %s',
    async (phone, phoneRegion, stored) => {
      expect((await server.newUser({ phone, phoneRegion })).phone).toBe(stored);
    },
  );

  it('names each field that is wrong', async () => {
    expect(
      (await refusal(server.newUser({ name: ' ', email: 'ana@' }))).fields,
    ).toEqual({
      name: 'Enter your name',
      email: 'Enter an email like name@example.com',
    });
  });
});

describe('signing in', () => {
  it('ignores the case of the email', async () => {
    const user = await server.newUser();
    expect((await signIn(` ${user.email.toUpperCase()}`)).user.id).toBe(
      user.id,
    );
  });

  it('accepts a password whose accents were composed another way', async () => {
    const user = await server.newUser({
      password: 'caf\u00e9 kettle under bridge',
    });
    expect(
      (await signIn(user.email, 'cafe\u0301 kettle under bridge')).user.id,
    ).toBe(user.id);
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const user = await server.newUser();
    expect(await refusal(signIn(user.email, 'wrong'))).toEqual(
      await refusal(signIn('nobody@example.com')),
    );
  });

  it('refuses even the right password after ten wrong ones', async () => {
    const user = await server.newUser();
    await guessWrong(user.email, 10);
    expect(await refusal(signIn(user.email))).toMatchObject({ status: 429 });
  });

  it('lets others at the same address in while one email is throttled', async () => {
    const [target, neighbour] = await Promise.all([
      server.newUser(),
      server.newUser(),
    ]);
    await guessWrong(target.email, 12);
    expect((await signIn(neighbour.email)).user.id).toBe(neighbour.id);
  });

  it('keeps a driver signed in while their email is throttled', async () => {
    const user = await server.newUser();
    await guessWrong(user.email, 12);
    expect((await profileWith(await refresh(user))).id).toBe(user.id);
  });
});

describe('tokens', () => {
  it('refuses a call that has none', async () => {
    expect(await refusal(server.visitor.get('/garages'))).toMatchObject({
      status: 401,
      code: 'unauthorized',
    });
  });

  it('refuses an access token after 15 minutes', async () => {
    const user = await server.newUser();
    vi.setSystemTime(Date.now() + 15 * 60_000);
    onTestFinished(() => void vi.useRealTimers());
    expect(await refusalCode(user.get('/me'))).toBe('unauthorized');
  });

  it('does not take a refresh token as an access token', async () => {
    const user = await server.newUser();
    expect(
      await refusalCode(profileWith({ accessToken: user.refreshToken })),
    ).toBe('unauthorized');
  });

  it('refreshes again for a phone that never got its new token', async () => {
    const user = await server.newUser();
    await refresh(user);
    expect((await profileWith(await refresh(await refresh(user)))).id).toBe(
      user.id,
    );
  });

  it('ends the sign-in when an old refresh token is reused', async () => {
    const user = await server.newUser();
    const latest = await refresh(await refresh(user));
    await refusal(refresh(user));
    expect(await refusalCode(profileWith(latest))).toBe('unauthorized');
  });

  it('ends the sign-in when two holders of one token both carry on', async () => {
    const user = await server.newUser();
    const [first, second] = [await refresh(user), await refresh(user)];
    await refresh(first);
    expect(await refusalCode(refresh(second))).toBe('unauthorized');
  });

  it('stop working at sign-out', async () => {
    const user = await server.newUser();
    await server.visitor.post('/auth/logout', {
      refreshToken: user.refreshToken,
    });
    expect(await refusalCode(user.get('/me'))).toBe('unauthorized');
  });
});
