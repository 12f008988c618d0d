import { randomUUID } from 'expo-crypto';
import type { Credentials, EntryPoint } from '@/domain/schemas/auth';
import type { User } from '@/domain/schemas/organisation';
import { baseUrlFor } from './api/address';
import { ApiClient } from './api/client';
import { LinkError } from './api/errors';
import { noContent } from './api/reply';
import { findEntryPoint, signInAt } from './api/signIn';
import { Transport } from './api/transport';
import { Database } from './db/database';
import { readSettings, writeSettings } from './db/settings';
import { systemClock } from './device/clock';
import { onNetworkChange } from './device/connectivity';
import { openConnection } from './device/database';
import { onLeaveApp, onReturnToApp } from './device/foreground';
import { deviceFetch } from './device/http';
import { locator } from './device/locator';
import { openMediaFolder } from './device/media';
import { openTokenStore } from './device/tokens';
import { openWorkspace, type Workspace } from './workspace';

export interface Profile {
  baseUrl: string;
  orgCode: string;
  orgName: string;
  user: User;
}

/** An organisation that has been looked up, and where to sign in to it. */
export interface Door {
  baseUrl: string;
  orgCode: string;
  entry: EntryPoint;
}

interface DeviceSettings {
  profile?: Profile;
  /** `leaving`: signed out here, but the server has not been told yet. */
  standing?: 'in' | 'leaving' | 'out';
}

const deviceMigrations = ['CREATE TABLE settings (key TEXT PRIMARY KEY, json TEXT NOT NULL) WITHOUT ROWID'];
const SIGN_OUT_TIMEOUT_MS = 3_000;

/** Names the user's database, media folder, tokens and persisted state. A user belongs to one organisation. */
export const profileKeyOf = ({ user }: Profile): string =>
  `${user.orgId.slice(0, 8)}_${user.id}`.replace(/\W/g, '');

/** Who is signed in on this device, and their open workspace. */
class Session {
  private device?: Database;
  private current?: Workspace;
  private latest?: Workspace;
  private revoking: Promise<void> = Promise.resolve();

  /** After sign-out this is the closed one, for the screens that are still on their way out. */
  get workspace(): Workspace {
    if (!this.latest) throw new LinkError('expired');
    return this.latest;
  }

  now(): number {
    return this.latest?.store.now() ?? systemClock.now();
  }

  /** Opens the workspace of whoever was signed in, with no need for a connection. */
  async restore(): Promise<Profile | null> {
    if (!this.device) {
      this.device = await Database.open(await openConnection('device.db'), deviceMigrations);
      onNetworkChange(() => void this.current?.sync.now());
      onReturnToApp(() => this.current?.sync.start());
      onLeaveApp(() => {
        this.current?.sync.pause();
        void this.current?.sync.now().then(() => this.current?.sync.uploadNow());
      });
    }
    const { profile, standing } = await this.read();
    if (profile && standing === 'leaving') this.revoke(profile);
    if (!profile || standing !== 'in') return null;
    await this.open(profile);
    return profile;
  }

  async lastProfile(): Promise<Profile | undefined> {
    return (await this.read()).profile;
  }

  async findOrganisation(address: string, orgCode: string): Promise<Door> {
    const baseUrl = baseUrlFor(address, { allowPlainHttp: __DEV__ });
    return { baseUrl, orgCode, entry: await findEntryPoint(new Transport(baseUrl, deviceFetch), orgCode) };
  }

  /** Checks the credentials. `enter` then swaps the workspace. */
  async authenticate({ baseUrl, orgCode, entry }: Door, credentials: Credentials): Promise<Profile> {
    await this.revoking;
    const { user, ...tokens } = await signInAt(new Transport(baseUrl, deviceFetch), entry, credentials);
    const profile = { baseUrl, orgCode, orgName: entry.name, user };
    await openTokenStore(profileKeyOf(profile)).write(tokens);
    return profile;
  }

  async enter(profile: Profile): Promise<void> {
    const previous = await this.lastProfile();
    await this.open(profile);
    if (previous && previous.user.id !== profile.user.id)
      await openTokenStore(profileKeyOf(previous)).clear();
    await this.write({ profile, standing: 'in' });
  }

  /** The user's database and files stay, so unsent work is there when they return. */
  async signOut(): Promise<void> {
    const profile = await this.lastProfile();
    await this.write({ standing: 'leaving' });
    await this.close();
    if (profile) this.revoke(profile);
  }

  private revoke(profile: Profile): void {
    const tokens = openTokenStore(profileKeyOf(profile));
    const transport = new Transport(profile.baseUrl, deviceFetch, SIGN_OUT_TIMEOUT_MS);
    this.revoking = new ApiClient(transport, tokens, profile.user.id)
      .call(noContent, { method: 'POST', path: '/auth/sign-out' })
      .catch((error: unknown) => {
        if (!(error instanceof LinkError && error.code === 'expired')) throw error;
      })
      .then(() => tokens.clear())
      .then(() => this.write({ standing: 'out' }))
      // Tried again at the next start.
      .catch(() => undefined);
  }

  private async open(profile: Profile): Promise<void> {
    await this.close();
    const key = profileKeyOf(profile);
    this.current = this.latest = await openWorkspace({
      user: profile.user,
      connection: await openConnection(`${key}.db`),
      transport: new Transport(profile.baseUrl, deviceFetch),
      tokens: openTokenStore(key),
      media: openMediaFolder(key),
      locator,
      clock: systemClock,
      newId: randomUUID,
    });
  }

  private async close(): Promise<void> {
    const closing = this.current;
    this.current = undefined;
    await closing?.close();
  }

  private async read(): Promise<DeviceSettings> {
    return (await this.device?.use(readSettings<DeviceSettings>)) ?? {};
  }

  private async write(changes: DeviceSettings): Promise<void> {
    await this.device?.use((sql) => writeSettings(sql, changes));
  }
}

export const session = new Session();
