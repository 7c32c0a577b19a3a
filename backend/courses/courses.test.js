import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { addDays, dayOf } from '#rules/time.js';
import { SAMPLE_ADDRESS, startTestServer } from '../testing/server.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const NEED = 'Yürüme egzersizlerine aynı programla devam etmek istiyoruz.';
const TERMS = { service: 'physio_session', priceTRY: 1200, durationMin: 60, mode: 'home' };
const days = (offsets) => offsets.map((offset) => addDays(dayOf(server.now()), offset));

async function bookedAgain(offsets) {
  const booking = await server.book();
  const ask = (dates) => booking.client.post('/courses', { appointmentId: booking.appointment.id, dates, need: NEED });
  const course = await ask(days(offsets));
  const answer = (starts) =>
    booking.expert.post(`/courses/${course.id}/offers`, {
      ...TERMS,
      visits: starts.map((proposedAt, index) => ({ requestId: course.requests[index].id, proposedAt })),
    });
  const offers = async () => (await booking.client.get(`/courses/${course.id}`)).requests.map(({ offer }) => offer);
  return { ...booking, course, ask, answer, offers };
}

test('a course is one request per date, for its two parties alone, and only the client gets the address', async () => {
  const { client, expert, course, ask } = await bookedAgain([6, 4, 4, 5]);
  assert.deepEqual(
    course.requests.map((request) => [request.windowStart, request.windowEnd, request.district]),
    days([4, 5, 6]).map((day) => [day, day, 'Kadıköy']),
  );
  assert.equal(course.door.address, SAMPLE_ADDRESS);
  const asExpert = await expert.get(`/courses/${course.id}`);
  assert.equal(asExpert.requests.length, 3);
  assert.ok(!JSON.stringify(asExpert).includes(SAMPLE_ADDRESS));

  const rival = await server.expert();
  assert.deepEqual((await rival.get('/feed')).items, []);
  for (const other of [rival, await server.client()]) {
    await assert.rejects(other.get(`/courses/${course.id}`), { status: 404 });
  }
  await assert.rejects(ask(days([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11])), { fields: { dates: 'too_many' } });
  await assert.rejects(ask(days([-1])), { status: 400 });
  assert.equal((await client.get('/requests?status=open')).items.length, 3);
});

test('an answer is sent whole or not at all, and is announced once', async () => {
  const { client, answer, offers } = await bookedAgain([2, 3]);
  await assert.rejects(answer([server.at(2, '14:00'), server.at(3, '14:00')]), { code: 'time_taken' });
  await assert.rejects(answer([server.at(2, '23:30'), server.at(3, '00:00')]), { code: 'visits_overlap' });
  assert.deepEqual(await offers(), [null, null]);

  await answer([server.at(2, '14:00'), server.at(3, '15:00')]);
  assert.deepEqual(
    (await offers()).map((offer) => offer.priceTRY),
    [1200, 1200],
  );
  const { items } = await client.get('/notifications');
  assert.equal(items.filter((notice) => notice.kind === 'course_answered').length, 1);
});
