import { expect, test } from 'vitest';
import { on } from './screens';
import { openPhone } from './support/phone';

test('a busy day shows every appointment once it is scrolled, and opens at its top again', async () => {
  const phone = await openPhone({ home: '신림' });
  await phone.answerPlans(10);
  for (let hour = 8; hour < 22; hour++) {
    const place = hour % 2 ? '강남' : '잠실';
    const start = `${hour}:00`.padStart(5, '0');
    await phone.add({ title: `Visit ${hour}`, day: '2027-03-10', start, minutes: 30, place });
  }
  const app = on(phone.page);
  const visits = phone.page.getByRole('button', { name: /^Visit \d+, / });
  const topOfFirst = async () => (await visits.first().boundingBox())!.y;

  await app.radio('Wednesday, 10 March').click();
  const top = await topOfFirst();
  expect(await visits.count()).toBeLessThan(14);
  await phone.page.mouse.move(200, 600);
  await phone.page.mouse.wheel(0, 400);
  await expect.poll(() => visits.count()).toBe(14);
  expect(await topOfFirst()).toBeLessThan(top);

  await app.radio('Thursday, 11 March').click();
  expect(await visits.count()).toBe(0);
  await app.radio('Wednesday, 10 March').click();
  expect(await topOfFirst()).toBe(top);
});

test('a day or month that was drawn ahead shows what has been saved since', async () => {
  const phone = await openPhone({ home: '신림' });
  await phone.answerPlans(47);
  const app = on(phone.page);
  await phone.add({
    title: 'Dentist',
    day: '2027-03-12',
    start: '10:00',
    place: '강남',
    mode: 'car',
  });
  await app.radio('Friday, 12 March').click();
  await app.button(/^Dentist, 10:00/).waitFor();
  await app.button('Car, 47 min').waitFor();

  await app.tab('Calendar').click();
  await phone.add({ title: 'Picnic', day: '2027-04-17', start: '12:00', place: '잠실' });
  await app.button('Next month').click();
  await app.button('Saturday, 17 April, 1 appointment').click();
  await app.button(/^Picnic, 12:00/).click();
  expect(await app.step('Leave')).toContain('11:13');
});
