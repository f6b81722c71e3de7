import { expect, test } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { buildWeb } from '../../tools/web/buildWeb';

test('the release builds', async () => {
  test.setTimeout(600_000);
  expect(readdirSync(await buildWeb('release'))).toContain('sw.js');
});
