import { expect, test } from 'vitest';
import { on } from './screens';
import { openPhone } from './support/phone';

async function withBusyTomorrow(options = {}) {
  const phone = await openPhone({ home: '신림', ...options });
  await phone.answerPlans(10);
  for (let hour = 8; hour < 22; hour++) {
    const place = hour % 2 ? '강남' : '잠실';
    const start = `${hour}:00`.padStart(5, '0');
    await phone.add({ title: `Visit ${hour}`, day: '2027-03-10', start, minutes: 30, place });
  }
  return phone;
}

test('a busy day shows every appointment once it is scrolled, and opens at its top again', async () => {
  const phone = await withBusyTomorrow();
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

test.each([844, 568])('Today follows a save, an edit and an undo, %i px tall', async (height) => {
  const phone = await withBusyTomorrow({ viewport: { width: 390, height } });
  const app = on(phone.page);
  const block = (start: string) => app.button(new RegExp(`^Supper, ${start}`));
  const isInView = async (start: string) => {
    const { y } = (await block(start).boundingBox())!;
    return y > 0 && y < height - 80;
  };
  await app.radio('Wednesday, 10 March').click();
  await app.button('Add appointment').click();
  await app.field('Title').fill('Supper');
  await app.button('Jamsil Station').click();
  await app.pickTime('Start', '12:30');
  await app.button('Save').click();
  await expect.poll(() => isInView('12:30')).toBe(true);

  await block('12:30').click();
  await app.button('Edit').click();
  await app.pickTime('Start', '19:30');
  await app.button('Save').click();
  await app.button('Back').click();
  await expect.poll(() => isInView('19:30')).toBe(true);

  await block('19:30').click();
  await app.button('Delete').click();
  await app.button('Undo').click();
  await expect.poll(() => isInView('19:30')).toBe(true);
});

test('Today and Calendar catch up with the date', async () => {
  const phone = await openPhone({ home: '신림' });
  const app = on(phone.page);
  await app.radio('Wednesday, 10 March').click();
  await app.tab('Calendar').click();
  await phone.setClock('2027-04-01T09:00:00+09:00');
  await app.heading('April 2027').waitFor();
  await app.tab('Today').click();
  expect(await app.radio('Thursday, 1 April').isChecked()).toBe(true);
});
