import { expect, test } from 'vitest';
import { COOKIE_SESSION_HEADER } from '@/domain/schemas/auth';
import { setSubscription } from '@/server/organisation/service';
import { Client } from '../support/serverClient';
import { onEachEngine } from '../support/serverInProcess';
import type { World } from '../support/world';
import { expectProblem } from './expectations';

onEachEngine('sign-in', (contract) => {
  const client = (token?: string) => new Client(contract.server.url, token);
  const refresh = (refreshToken: string) => client().send('POST', '/auth/refresh', { refreshToken });
  const attempt = (world: World, username: string, password: string = world.password, headers = {}) =>
    client().send('POST', `/auth/org/${world.code}/sign-in`, { username, password }, headers);

  test('the code, in any letter case, leads to the sign-in', async () => {
    const world = await contract.world();
    const { signInUrl } = await client().post('/auth/org', { code: ` ${world.code.toLowerCase()} ` });
    const session = await client().post(signInUrl.replace(/^\/api/, ''), {
      username: 'LEAD',
      password: world.password,
    });
    expect(session.user).toEqual(world.lead.user);
    await expectProblem(attempt(world, 'lead', 'wrong'), 401, 'wrong_credentials');
    await expectProblem(attempt(world, 'nobody'), 401, 'wrong_credentials');
  });

  test('the database holds no password and no token', async () => {
    const { lead, password } = await contract.world();
    const { db } = contract.server.context;
    const rows = await Promise.all(
      (['users', 'sessionTokens'] as const).map((table) => db.selectFrom(table).selectAll().execute()),
    );
    for (const secret of [password, lead.token, lead.refreshToken])
      expect(JSON.stringify(rows)).not.toContain(secret);
  });

  test('a lost reply or a doubled refresh signs nobody out, and using the new token retires the old', async () => {
    const { lead } = await contract.world();
    contract.server.clock.aheadMs = 2 * 60 * 60_000;
    await expectProblem(lead.send('GET', '/audits'), 401, 'unauthenticated');
    const [kept] = await Promise.all([refresh(lead.refreshToken), refresh(lead.refreshToken)]);
    await client(kept.body.accessToken).pull();
    expect((await refresh(lead.refreshToken)).status).toBe(200);

    const next = await refresh(kept.body.refreshToken);
    await expectProblem(refresh(lead.refreshToken), 401, 'unauthenticated');
    await client(next.body.accessToken).post('/auth/sign-out');
    await expectProblem(client(next.body.accessToken).send('GET', '/audits'), 401, 'unauthenticated');
    for (const { body } of [kept, next])
      await expectProblem(refresh(body.refreshToken), 401, 'unauthenticated');
  });

  test("a browser's refresh token travels only in a cookie that no script can read", async () => {
    const world = await contract.world();
    const asBrowser = { [COOKIE_SESSION_HEADER]: '1' };
    const signedIn = await attempt(world, 'lead', world.password, asBrowser);
    const [cookie, ...attributes] = signedIn.headers['set-cookie']![0].split('; ');
    expect(attributes.sort()).toEqual(['HttpOnly', 'Max-Age=7776000', 'Path=/api/auth', 'SameSite=Strict']);
    const refreshed = await client().send('POST', '/auth/refresh', {}, { ...asBrowser, cookie });
    for (const { body } of [signedIn, refreshed]) expect(Object.keys(body)).toEqual(['accessToken', 'user']);
    await expectProblem(client().send('POST', '/auth/refresh', {}, { cookie }), 401, 'unauthenticated');

    const signedOut = await client().send('POST', '/auth/sign-out', undefined, { cookie });
    expect(signedOut.headers['set-cookie']![0]).toMatch(/^refresh_token=;/);
    await expectProblem(client(refreshed.body.accessToken).send('GET', '/audits'), 401, 'unauthenticated');
  });

  test.each(['subscription_inactive', 'account_inactive'])(
    '%s blocks a session without ending it',
    async (code) => {
      const world = await contract.world();
      const a = world.auditorA;
      const setActive = (active: boolean) =>
        code === 'account_inactive'
          ? world.admin.patch(`/users/${a.id}`, { active })
          : setSubscription(contract.server.context, world.code, active);
      await setActive(false);
      await expectProblem(a.send('GET', '/audits'), 403, code);
      await expectProblem(refresh(a.refreshToken), 403, code);
      await expectProblem(attempt(world, 'auditor-a'), 403, code);
      await setActive(true);
      expect((await a.pull()).me.id).toBe(a.id);
      expect((await refresh(a.refreshToken)).status).toBe(200);
    },
  );

  test('ten wrong passwords lock that account alone, and for a while', async () => {
    const world = await contract.world();
    for (let tries = 0; tries < 10; tries += 1)
      await expectProblem(attempt(world, 'lead', 'guess'), 401, 'wrong_credentials');
    await expectProblem(attempt(world, 'lead'), 429, 'too_many_attempts');
    expect((await attempt(world, 'admin')).status).toBe(200);
    expect((await world.lead.pull()).me.username).toBe('lead');
    contract.server.clock.aheadMs = 11 * 60_000;
    expect((await attempt(world, 'lead')).status).toBe(200);
  });

  test("changing a password ends the user's other sessions, and an admin's reset ends them all", async () => {
    const world = await contract.world();
    const [here, elsewhere] = [world.lead, await world.signIn('lead')];
    const change = (currentPassword: string) =>
      here.send('POST', '/auth/password', { currentPassword, newPassword: 'a better one' });
    await expectProblem(change('wrong'), 422, 'invalid_value');
    expect((await change(world.password)).status).toBe(204);
    await expectProblem(refresh(elsewhere.refreshToken), 401, 'unauthenticated');
    await here.pull();
    expect((await attempt(world, 'lead', 'a better one')).status).toBe(200);
    await world.admin.patch(`/users/${here.id}`, { password: 'set by the admin' });
    await expectProblem(here.send('GET', '/audits'), 401, 'unauthenticated');
  });
});
