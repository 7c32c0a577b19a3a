import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { assertAccessible, enlargeText, onScreen, shoot, shown } from './support/looks.js';
import { openStage } from './support/stage.js';

const stage = openStage({ server: { web: false } });

async function inspect(page, name) {
  await assertAccessible(page);
  await shoot(page, `staff-${name}`);
}

const press = (within, name) => within.getByRole('button', { name, exact: true }).click();

test('staff sign in, view a document, and approve one category and reject another', async () => {
  const { server } = stage;
  const staff = await server.staff();
  const expert = await server.expert({ approved: false, categories: ['physio', 'speech_therapist'] });
  const scan = await sharp({ create: { width: 300, height: 200, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await expert.upload('/me/documents', { kind: 'identity' }, scan);
  await expert.upload('/me/photo', {}, scan);

  const page = await stage.open(null, '/staff');
  await page.getByLabel('E-posta adresi').fill('staff');
  await press(page, 'Kod gönder');
  await shown(page, 'Geçerli bir e-posta adresi yazın.').waitFor();
  await inspect(page, 'sign-in');
  await page.getByLabel('E-posta adresi').fill(staff.email.toUpperCase());
  await press(page, 'Kod gönder');
  await page.getByLabel('Giriş kodu').fill('000 000');
  await press(page, 'Giriş yap');
  await onScreen(page, 'Onay bekleyen uzmanlar');
  await inspect(page, 'queue');

  await page.getByRole('link', { name: 'Örnek Uzman' }).click();
  const [tab] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('link', { name: 'Kimlik belgesini aç (2)' }).click(),
  ]);
  await tab.waitForFunction(() => document.images[0]?.naturalWidth === 300);
  await tab.close();

  const speech = page.getByRole('form', { name: 'Dil ve konuşma terapisti' });
  await press(page.getByRole('form', { name: 'Fizyoterapist' }), 'Onayla');
  await page.getByRole('status').waitFor();
  await inspect(page, 'decided');
  await press(speech, 'Reddet');
  await speech.getByRole('alert').waitFor();
  await inspect(page, 'reason-missing');
  await speech.getByLabel('Ret gerekçesi').fill('Diplomanın arka yüzü eksik.');
  await press(speech, 'Reddet');
  await shown(speech, 'Reddedildi').waitFor();

  const { approvedCategories, rejections } = await expert.get('/me/expert-profile');
  assert.deepEqual([approvedCategories, rejections], [['physio'], { speech_therapist: 'Diplomanın arka yüzü eksik.' }]);
  const log = await server.ctx.db.selectFrom('auditLog').select('action').orderBy('seq').execute();
  assert.deepEqual(
    log.map(({ action }) => action),
    ['document.viewed', 'verification.approved', 'verification.rejected'],
  );

  await enlargeText(page);
  assert.ok(await page.evaluate(() => document.documentElement.scrollWidth <= window.innerWidth));
  await page.getByRole('link', { name: 'English' }).click();
  await page.getByRole('link', { name: 'Back to the queue' }).click();
  await shown(page, 'Nobody is waiting').waitFor();
  await press(page, 'Sign out');
  await onScreen(page, 'Staff sign-in');
});
