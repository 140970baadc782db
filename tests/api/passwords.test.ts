import { describe, expect, it, vi } from 'vitest';
import { httpClient, PASSWORD } from '../support/client';
import { refusal, refusalCode, useServer } from '../support/useServer';

const server = useServer();
const NEW_PASSWORD = 'purple walrus eats toast';
const WRONG_CODE = { code: 'That code is wrong or has expired' };

const reset = (email, code, password = NEW_PASSWORD) =>
  server.visitor.post('/auth/reset-password', { email, code, password });

async function forgetful() {
  const user = await server.newUser();
  await server.visitor.post('/auth/forgot-password', { email: user.email });
  const mail = await vi.waitUntil(
    async () => (await server.mailTo(user.email))[0],
    10_000,
  );
  return { user, email: user.email, code: mail.text.match(/\d{6}/)[0] };
}

describe('a forgotten password', () => {
  it('is replaced with the emailed code, typed with a space', async () => {
    const { email, code } = await forgetful();
    await reset(email, `${code.slice(0, 3)} ${code.slice(3)}`);
    expect(
      (
        await server.visitor.post('/auth/login', {
          email,
          password: NEW_PASSWORD,
        })
      ).user.email,
    ).toBe(email);
  });

  it('gets the same answer whether or not the address exists', async () => {
    const { email } = await server.newUser();
    const ask = address =>
      server.visitor.send('POST', '/auth/forgot-password', { email: address });
    expect(await ask('nobody@example.com')).toEqual(await ask(email));
  });

  it('signs every other device out', async () => {
    const { user, email, code } = await forgetful();
    await reset(email, code);
    expect(await refusalCode(user.get('/me'))).toBe('unauthorized');
  });

  it('takes a code once', async () => {
    const { email, code } = await forgetful();
    await reset(email, code);
    expect((await refusal(reset(email, code))).fields).toEqual(WRONG_CODE);
  });

  it('refuses a code after 10 minutes', async () => {
    const { email, code } = await forgetful();
    await server.advance(10);
    expect((await refusal(reset(email, code))).fields).toEqual(WRONG_CODE);
  });

  it('refuses the right code after five wrong ones', async () => {
    const { email, code } = await forgetful();
    const wrong = code === '000000' ? '111111' : '000000';
    await Promise.all(
      Array.from({ length: 5 }, () => refusal(reset(email, wrong))),
    );
    expect((await refusal(reset(email, code))).fields).toEqual(WRONG_CODE);
  });

  it('keeps the code when the new password is too weak', async () => {
    const { email, code } = await forgetful();
    await refusal(reset(email, code, 'password'));
    expect((await reset(email, code)).user.email).toBe(email);
  });
});

describe('changing the password', () => {
  const change = (user, currentPassword = PASSWORD) =>
    user.post('/me/password', { currentPassword, password: NEW_PASSWORD });

  it('needs the current one', async () => {
    const user = await server.newUser();
    expect((await refusal(change(user, 'wrong'))).fields).toEqual({
      currentPassword: 'That is not your password',
    });
  });

  it('keeps this device signed in', async () => {
    const user = await server.newUser();
    await change(user);
    const { accessToken } = await user.post('/auth/refresh', {
      refreshToken: user.refreshToken,
    });
    const me = await httpClient(server.url, accessToken).get('/me');
    expect(me.id).toBe(user.id);
  });

  it('ends this device’s access token', async () => {
    const user = await server.newUser();
    await change(user);
    expect(await refusalCode(user.get('/me'))).toBe('unauthorized');
  });

  it('signs other devices out', async () => {
    const user = await server.newUser();
    const other = await server.visitor.post('/auth/login', {
      email: user.email,
      password: PASSWORD,
    });
    await change(user);
    expect(
      await refusalCode(httpClient(server.url, other.accessToken).get('/me')),
    ).toBe('unauthorized');
  });
});
