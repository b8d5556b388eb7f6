import type { Browser, Locator, Page } from 'playwright-core';
import { TEST_PASSWORD } from '../seed/testLogins';

/** One browser profile showing the preview at phone size. Controls are found by accessible label. */
export interface PhonePage {
  page: Page;
  /** Console errors and uncaught exceptions. */
  errors: string[];
  getControl(label: string | RegExp): Locator;
  getText(text: string | RegExp): Locator;
  pressControl(label: string | RegExp): Promise<void>;
  typeText(label: string, text: string): Promise<void>;
  /** Sets a choice of the fake phone's panel, which is hidden at phone size. */
  setFake(label: string, option: string): Promise<void>;
  signIn(email: string, password?: string): Promise<void>;
}

export async function openPhonePage(
  browser: Browser,
  previewUrl: string,
  width = 390,
): Promise<PhonePage> {
  const page = await browser.newPage({ viewport: { width, height: 844 } });
  page.setDefaultTimeout(45_000);
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on(
    'console',
    message => message.type() === 'error' && errors.push(message.text()),
  );
  await page.goto(previewUrl, { timeout: 180_000 });

  // Screens below the top one stay in the document, hidden. A modal is appended last.
  const exposedElements = page.locator(
    'xpath=//*[not(ancestor-or-self::*[@aria-hidden="true"])]',
  );
  const findTopmost = (locator: Locator): Locator =>
    locator.and(exposedElements).filter({ visible: true }).last();

  const phone: PhonePage = {
    page,
    errors,
    getControl: label => findTopmost(page.getByLabel(label, { exact: true })),
    getText: text => findTopmost(page.getByText(text, { exact: true })),
    pressControl: label => phone.getControl(label).click(),
    typeText: (label, text) => phone.getControl(label).fill(text),
    async setFake(label, option) {
      await page
        .locator(`#panel select[name="${label}"]`)
        .selectOption(option, { force: true });
    },
    async signIn(email, password = TEST_PASSWORD) {
      await phone.pressControl('Sign in');
      await phone.typeText('Email', email);
      await phone.typeText('Password', password);
      await phone.pressControl('Sign in');
      await phone.getControl('Home tab').waitFor();
    },
  };
  return phone;
}
