import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { SAMPLE_ADDRESS } from '#backend/testing/server.js';
import { startTrial } from '#backend/trial/index.js';
import { launchChromium } from './support/browser.js';
import { shoot, shown } from './support/looks.js';

test('a newcomer goes from the sample client to a confirmed home physiotherapy visit', async (t) => {
  const dataDir = mkdtempSync(join(tmpdir(), 'yanimda-trial-'));
  const server = await startTrial({ env: { PORT: '0', DATA_DIR: dataDir } });
  const launching = launchChromium();
  t.after(async () => {
    await Promise.allSettled([launching.then((browser) => browser.close())]);
    await server.close();
    rmSync(dataDir, { recursive: true });
  });
  const page = await (await launching).newPage({ locale: 'tr-TR', viewport: { width: 390, height: 844 } });

  await page.goto(server.url);
  await shown(page, 'Deneme sürümü').waitFor();
  await shoot(page, 'trial-welcome');
  await shown(page, 'Ayşe Örnek').click();
  await page.getByText('3 teklif').click();
  const accept = page.getByRole('button', { name: 'Kabul et' });
  await accept.nth(2).waitFor();
  await shoot(page, 'trial-offers');
  await page.getByRole('button', { name: 'Kabul et: Elif Örnek' }).click();

  await page.getByLabel('Açık adres').fill(SAMPLE_ADDRESS);
  await page.frameLocator('iframe[title="Kart bilgileri"]').getByRole('button', { name: 'Başarılı ödeme' }).click();
  await page.getByRole('button', { name: '₺1.800 öde' }).click();
  await shown(page, 'Onaylandı').waitFor();
  await shoot(page, 'trial-booked');

  const booked = await server.ctx.db.selectFrom('appointments').select(['service', 'mode', 'status']).execute();
  assert.deepEqual(booked, [{ service: 'physio_orthopaedic', mode: 'home', status: 'confirmed' }]);
});
