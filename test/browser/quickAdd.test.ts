import { expect, it } from 'vitest';
import { openPhone } from './support/phone';

async function openEditor(language: 'en' | 'ko') {
  const phone = await openPhone({ language, home: '신림' });
  const [add, label] =
    language === 'ko' ? ['약속 추가', '한 줄로 입력'] : ['Add appointment', 'Quick add'];
  await phone.page.getByRole('button', { name: add }).first().click();
  const saved = () =>
    phone.core((core) => core.appointments.table.values().map(({ event }) => event));
  return { phone, page: phone.page, line: phone.page.getByRole('textbox', { name: label }), saved };
}

it('turns one Korean line into an appointment with alerts', async () => {
  const { phone, page, line, saved } = await openEditor('ko');
  await line.fill('내일 저녁 7시 강남역 민지랑 저녁');
  await page.getByRole('status').getByText('강남역', { exact: true }).waitFor();
  expect(await saved()).toEqual([]);
  await page.getByRole('button', { name: '저장' }).click();

  await expect.poll(saved).toMatchObject([
    {
      title: '민지랑 저녁',
      place: { name: '강남역' },
      when: { day: '2027-03-10', startMinute: 19 * 60 },
    },
  ]);
  expect((await phone.pending()).filter(({ id }) => !id.startsWith('night/'))).toHaveLength(3);
});

it("marks guesses, and keeps the user's corrections when the line changes", async () => {
  const { page, line, saved } = await openEditor('en');
  await line.fill('yoga every Mon and Wed at 7 at Gangnam Station');
  await page.getByText('19:00 · guess').waitFor();
  await page.getByRole('textbox', { name: 'Title' }).fill('Hot yoga');
  await line.fill('yoga Friday 7am at Jamsil Station');
  await page.getByRole('status').getByText('Jamsil Station', { exact: true }).waitFor();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect.poll(saved).toMatchObject([
    {
      title: 'Hot yoga',
      repeat: null,
      place: { name: '잠실역' },
      when: { day: '2027-03-12', startMinute: 7 * 60 },
    },
  ]);
});

it('says what it could not tell, offline too', async () => {
  const { phone, page, line } = await openEditor('en');
  await phone.setAirplane(true);
  await line.fill('dinner tomorrow at COEX');
  await page.getByText('Can’t search for COEX now').waitFor();
  expect(await page.getByText('No time', { exact: true }).count()).toBe(1);
  await line.fill('dinner '.repeat(100));
  await page.getByText('That’s too long').waitFor();
});
