import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CATEGORY_IDS } from '#rules/categories.js';
import { DAY, dayOf, MINUTE } from '#rules/time.js';
import { SAMPLE_ADDRESS } from '#backend/testing/server.js';
import { assertFitsWidth, enlargeText, onScreen, shoot, shown } from './support/looks.js';
import { openStage } from './support/stage.js';

const stage = openStage();
const MOST_TABS = 250;

const button = (scope, name) => scope.getByRole('button', { name });
const cardForm = (page) => page.frameLocator('iframe[title="Kart bilgileri"]');

/** Reaches a control with Tab alone, then presses a key or types. */
async function byKeyboard(page, control, { key = 'Enter', text } = {}) {
  const element = await control.elementHandle();
  for (
    let tabs = 0;
    !(await element.evaluate((it) => document.hasFocus() && it === document.activeElement));
    tabs += 1
  ) {
    assert.ok(tabs < MOST_TABS, `Tab never reaches ${control}`);
    await page.keyboard.press('Tab');
  }
  await (text ? page.keyboard.insertText(text) : page.keyboard.press(key));
}

async function openSmall(actor, path) {
  const page = await stage.open(actor, path);
  await enlargeText(page);
  return page;
}

test('request, offer and booking work by keyboard alone, at 320 wide and 200% text', async () => {
  const [client, expert] = [await stage.server.client({ city: 'Van' }), await stage.server.expert({ cities: ['Van'] })];
  const page = await openSmall(client, '/');
  await byKeyboard(page, button(page, 'Fizyoterapist'));
  await byKeyboard(page, page.getByRole('radio', { name: /Klinikte/ }), { key: 'Space' });
  await byKeyboard(page, page.getByRole('textbox', { name: 'İhtiyacınız' }), {
    text: 'Belim ağrıyor, egzersiz planı istiyorum.',
  });
  await assertFitsWidth(page);
  await byKeyboard(page, button(page, 'Talebi gönder'));
  await shown(page, 'Uzmanlar talebinizi inceliyor').waitFor();

  const desk = await openSmall(expert, '/feed');
  await byKeyboard(desk, button(desk, 'Teklif ver'));
  await byKeyboard(desk, desk.getByRole('radio', { name: /^\d\d:\d\d$/ }).last(), { key: 'Space' });
  await assertFitsWidth(desk);
  await byKeyboard(desk, button(desk, 'Teklifi gönder'));
  await onScreen(desk, 'Teklifiniz');

  await byKeyboard(page, button(page, /^Kabul et/));
  await byKeyboard(page, button(cardForm(page), 'Başarılı ödeme'));
  await assertFitsWidth(page);
  await byKeyboard(page, button(page, '₺1.500 öde'));
  await shown(page, 'Onaylandı').waitFor();
  await assertFitsWidth(page);
  assert.equal((await client.get('/appointments')).items[0].mode, 'clinic');
});

test('an offer in each of the nine categories is booked within 4 taps', async () => {
  const { server } = stage;
  const [client, expert] = [await server.client(), await server.expert({ categories: CATEGORY_IDS })];
  const page = await stage.open(client, '/');
  for (const [index, category] of CATEGORY_IDS.entries()) {
    const request = await server.request(client, { category });
    await server.offer(expert, request, { proposedAt: server.at(2 + index, '10:00') });
    await page.goto(`/requests/${request.id}`);
    await button(page, /^Kabul et/).click();
    if (request.mode === 'home') await page.getByLabel('Açık adres').fill(SAMPLE_ADDRESS);
    await button(cardForm(page), 'Başarılı ödeme').click();
    await button(page, '₺1.500 öde').click();
    await onScreen(page, 'Randevu');
  }
  assert.deepEqual(
    (await client.get('/appointments?when=upcoming')).items.map((visit) => visit.category),
    CATEGORY_IDS,
  );
});

test('200 offers are listed cheapest first, and only those in view are drawn', async () => {
  const { server } = stage;
  const client = await server.client();
  const request = await server.request(client);
  const offer = await server.offer(await server.expert({ name: 'Örnek Zeynep Şahin Karaosmanoğlu' }), request);
  await server.ctx.database.pool.query(
    `with people as (insert into users (email, role, name, created_at)
                     select n || '@example.com', 'expert', 'Örnek Uzman ' || n, now() from generate_series(1, 199) n returning id),
          profiles as (insert into expert_profiles (user_id, categories, approved_categories, verification)
                       select id, '{physio}', '{physio}', 'approved' from people)
     insert into offers (request_id, expert_id, service, price, base_price, late_refund_percent, proposed_at, duration_min, mode, created_at)
     select request_id, people.id, service, price + 490 * row_number() over (), base_price, 0, proposed_at, duration_min, mode, created_at
     from offers, people where offers.id = $1`,
    [offer.id],
  );
  const page = await stage.open(client, `/requests/${request.id}`);
  await page.getByRole('article', { name: 'Karaosmanoğlu' }).getByText('En düşük fiyat').waitFor();
  await shown(page, /200/).waitFor();
  assert.ok((await page.getByRole('article').count()) < 50);
  await shoot(page, 'request-200');
});

test('five years of dose history open, and only the days in view are drawn', async () => {
  const { server } = stage;
  const client = await server.client();
  const days = Array.from({ length: 1826 }, (_, back) => dayOf(server.now() - (back + 1) * DAY));
  const updatedAt = server.now() - MINUTE;
  const medication = {
    id: client.id,
    name: 'Örnek ilaç',
    dose: '1 tablet',
    times: ['08:00'],
    startDate: days.at(-1),
    active: true,
    earlier: [],
    updatedAt,
  };
  const logs = days.map((day) => ({
    medicationId: medication.id,
    scheduledAt: `${day}T08:00`,
    state: 'taken',
    updatedAt,
  }));
  for (let start = 0; start < logs.length; start += 500) {
    await client.post('/medications/sync', {
      since: 0,
      medications: [medication],
      doseLogs: logs.slice(start, start + 500),
    });
  }
  const page = await stage.open(client, '/medications/history');
  await shown(page, 'Alındı').waitFor();
  assert.ok((await page.getByText('Alındı').count()) < 100);
});
