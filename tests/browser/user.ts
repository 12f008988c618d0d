import { expect } from 'vitest';
import { Browser, type BrowserOptions } from '../support/browser';
import { UNIT_PLACE } from '../support/worldMember';
import { signIn } from './signIn';

type Name = string | RegExp;
type Role = 'button' | 'link' | 'tab' | 'radio' | 'checkbox';

const ON_SITE = { latitude: UNIT_PLACE.lat, longitude: UNIT_PLACE.lng, accuracy: 8 };

/** Repeats a look at the server until the app's sync has made it true. */
export const eventually = <Value>(read: () => Promise<Value>) => expect.poll(read, { timeout: 60_000 });

/** A person at a browser of their own, who acts only on what is on screen. */
export class User {
  private static readonly present: User[] = [];

  private constructor(readonly browser: Browser) {}

  static async arrive(url: string, options?: BrowserOptions) {
    const user = new User(await Browser.open(url, { geolocation: ON_SITE, ...options }));
    User.present.push(user);
    return user;
  }

  static async signedIn(
    organisation: { url: string; code: string; password: string },
    username: string,
    options?: BrowserOptions,
  ) {
    const user = await User.arrive(organisation.url, options);
    await signIn(user.browser, organisation, username);
    return user;
  }

  /** Closes every browser, and fails if one met a page error or asked another host for anything. */
  static async allLeave() {
    const browsers = User.present.splice(0).map((user) => user.browser);
    await Promise.all(browsers.map((browser) => browser.close()));
    expect(browsers.flatMap((browser) => [...browser.foreignRequests, ...browser.pageErrors])).toEqual([]);
  }

  get page() {
    return this.browser.page;
  }

  control = (name: Name, role: Role = 'button') => this.page.getByRole(role, { name, exact: true });
  text = (text: Name) => this.page.getByText(text, { exact: true }).filter({ visible: true });
  labelled = (label: Name) => this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  question = (number: number) => this.page.getByTestId(`question-${number}`).filter({ visible: true });

  sees = (text: Name) => this.text(text).first().waitFor();
  /** Of several, the last, which is a dialog's. */
  tap = (name: Name, role?: Role) => this.control(name, role).last().click();
  fill = (label: string, text: string) => this.labelled(label).fill(text);
  choose = (label: string, option: string) => this.labelled(label).selectOption({ label: option });
  back = () => this.tap('Back');
  openTab = (name: string) => this.tap(new RegExp(name), 'tab');
  refresh = () => this.tap('Refresh');
  hasSentAll = () => this.control('Online, nothing pending').waitFor();

  async goOffline() {
    await this.browser.waitForOfflineShell();
    await this.browser.setOffline(true);
  }

  goOnline = () => this.browser.setOffline(false);

  async answer(number: number, name: string) {
    await this.question(number).getByRole('radio', { name, exact: true }).click();
    await this.question(number).getByRole('radio', { name, exact: true, checked: true }).waitFor();
  }

  async addPhoto(number: number) {
    await this.question(number).getByRole('button', { name: 'Add evidence' }).click();
    await this.tap('Take photo');
    await this.sees('Photo saved');
    await this.tap('Done');
  }

  async submitSection() {
    await this.tap('Submit section');
    await this.sees('Provisional audit score');
    await this.tap('Submit section');
  }

  async submitAudit() {
    await this.tap('Submit audit');
    await this.sees(/^Submitting hands the audit/);
    await this.tap('Submit audit');
    await this.sees('In review');
  }
}
