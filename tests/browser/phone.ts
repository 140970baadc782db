import axe from 'axe-core';
import { expect } from 'vitest';
import { PASSWORD } from '../support/client';

// A scroll view needs no keyboard focus on a phone.
const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21aa'],
  rules: { 'scrollable-region-focusable': { enabled: false } },
};

/** Works the app in a page's frame, as a user would. */
export function phoneIn(frame) {
  const page = frame.page();
  // Screens and tabs that are covered stay in the page.
  const uncovered = frame.locator(':not([aria-hidden=true] *):visible');
  const visible = locator => locator.and(uncovered);
  const named = (role, name) => frame.getByRole(role, { name, exact: true });
  const field = label => visible(frame.getByLabel(label, { exact: true }));
  const find = text => visible(frame.getByText(text)).first();
  const see = text => find(text).waitFor();
  // The last match is the one on top, when a sheet is open.
  const tap = (name, role = 'button') => named(role, name).last().click();

  async function fill(values) {
    for (const [label, text] of Object.entries(values)) {
      await field(label).last().fill(text);
    }
  }

  return {
    page,
    field,
    see,
    tap,
    fill,
    openTab: name => tap(name, 'tab'),

    async signIn({ email, password = PASSWORD }) {
      await tap('Sign in');
      await fill({ Email: email, Password: password });
      await tap('Sign in');
      await see('How long will you stay?');
    },

    async scan({ payload }) {
      await tap('Scan', 'tab');
      await frame.locator('.camera').waitFor();
      await frame.evaluate(
        code => new BroadcastChannel('camera').postMessage(code),
        payload,
      );
    },

    async saveCard(cardNumber) {
      const hostedPage = frame.frameLocator('[title="Payment page"]');
      await hostedPage.getByLabel('Card number').fill(cardNumber);
      await hostedPage.getByRole('button').click();
    },

    /** Changes the phone's surroundings, and starts the app again. */
    async restartWith(conditions) {
      await frame.evaluate(
        values => void Object.assign(localStorage, values),
        conditions,
      );
      await page.reload();
    },

    /** Waits for the text, saves a screenshot under .cache/screens, and checks the screen's accessibility. */
    async inspect(name, text) {
      await find(text).scrollIntoViewIfNeeded();
      await page.screenshot({
        path: `.cache/screens/${page.viewportSize().width}/${name}.png`,
        animations: 'disabled',
      });
      await frame.evaluate(`window.axe ?? (() => { ${axe.source} })()`);
      const { violations } = await frame.evaluate(
        options => window.axe.run({ ...options, iframes: false }),
        AXE_OPTIONS,
      );

      expect
        .soft(
          violations.flatMap(({ id, nodes }) =>
            nodes.map(node => `${id}: ${node.html}`),
          ),
          name,
        )
        .toEqual([]);
    },
  };
}
