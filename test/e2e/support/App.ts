import {expect, type Page} from '@playwright/test';
import {samplePassword} from '@dev/sample/logins';

type Name = string | RegExp;

/** The app as a person uses it: by what is visible, and inside the sheet or dialog that is on top. */
export class App {
  constructor(readonly page: Page) {}

  /** The topmost sheet or dialog, or else the whole page. */
  get front() {
    return this.page.locator('body, [aria-modal="true"]').last();
  }

  control(role: Parameters<Page['getByRole']>[0], name: Name) {
    return this.front.getByRole(role, {name, exact: true});
  }

  button(name: Name) {
    return this.control('button', name);
  }

  /** A tappable row or card, by any of its text. */
  row(text: Name) {
    return this.front.getByRole('button').filter({hasText: text});
  }

  field(label: Name) {
    return this.control('textbox', label).or(this.control('searchbox', label));
  }

  /** Text on the screen that is showing; tabs in the background keep theirs in the page. */
  text(text: Name) {
    return this.page
      .getByText(text, {exact: true})
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({visible: true});
  }

  sees(text: Name) {
    return expect(this.text(text).first()).toBeVisible();
  }

  press(name: Name) {
    return this.button(name).click();
  }

  async fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values)) {
      await this.field(label).fill(value);
    }
  }

  /** Picks an option or a chip by the start of its label. */
  choose(label: string) {
    return this.front
      .getByRole('radio', {name: label})
      .or(this.front.getByRole('checkbox', {name: label}))
      .first()
      .click();
  }

  /** Opens a picker field and picks from it. */
  async select(field: string, option: string) {
    await this.press(new RegExp(`^${field}: `));
    await this.choose(option);
  }

  /** Picks from the header's "more" menu. */
  async act(action: Name) {
    await this.button('More actions').first().click();
    await this.press(action);
  }

  openTab(name: string) {
    return this.page.getByRole('tab', {name}).click();
  }

  async signIn({email}: {email: string}, thenOpen?: string) {
    await this.page.goto('/');
    await this.page.locator('input[autocomplete="email"]').fill(email);
    const password = this.page.locator('input[type="password"]');
    await password.fill(samplePassword);
    await password.press('Enter');
    await expect(password).toHaveCount(0);
    await expect(this.page.getByRole('heading').first()).toBeVisible();
    if (thenOpen) {
      await this.page.goto(thenOpen);
    }
  }
}
