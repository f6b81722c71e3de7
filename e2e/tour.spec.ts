import { DESKTOP } from './support/chromium';
import { expect, expectAccessible, test } from './support/test';
import { TOURS } from './support/tour';

const WINDOWS = {
  'a small dark phone': { viewport: { width: 360, height: 640 }, colorScheme: 'dark' },
  'a light desktop': DESKTOP,
};

/** Runs in the page. */
function smallTargets() {
  return [...document.querySelectorAll('[role]:is([tabindex="0"], button), input')]
    .filter((control) => !control.closest('[inert]') && !/none|presentation/.test(control.role))
    .filter(({ offsetWidth: width, offsetHeight: height }) => width && Math.min(width, height) < 48)
    .map((control) => control.ariaLabel);
}

for (const [name, options] of Object.entries(WINDOWS)) {
  test.describe(name, () => {
    test.use({ browserOptions: { ...options, reducedMotion: 'reduce' } });

    for (const [part, tour] of Object.entries(TOURS)) {
      test(`passes axe and has no small target: ${part}`, async ({ app }) => {
        test.slow();
        await tour(app, (place) =>
          test.step(place, async () => {
            await expectAccessible(app.page);
            expect(await app.page.evaluate(smallTargets)).toEqual([]);
          }),
        );
      });
    }
  });
}
