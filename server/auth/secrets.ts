import { createHash, randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** A token is random and long, so a plain hash is enough to keep it out of the database. */
export const hashToken = (token: string): string => createHash('sha256').update(token).digest('base64url');

const derive = (password: string, salt: string, cost: number) =>
  new Promise<Buffer>((resolve, reject) => {
    const options = { cost, maxmem: 4096 * Math.max(cost, 1024) };
    // Keyboards differ in how they compose accented letters.
    scrypt(password.normalize('NFKC'), salt, 32, options, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });

export async function hashPassword(password: string, cost: number): Promise<string> {
  const salt = randomBytes(16).toString('base64url');
  return ['scrypt', cost, salt, (await derive(password, salt, cost)).toString('base64url')].join('$');
}

export async function matchesPassword(password: string, stored: string): Promise<boolean> {
  const [, cost, salt = '', key = ''] = stored.split('$');
  return timingSafeEqual(await derive(password, salt, Number(cost)), Buffer.from(key, 'base64url'));
}
