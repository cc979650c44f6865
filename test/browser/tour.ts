import { wordsFor } from '@/i18n/words';
import type { BrowserPhone } from './support/phone';

const TITLES = {
  en: {
    meeting: 'Client meeting',
    coffee: 'Coffee',
    long: 'Quarterly planning dinner with the regional partnership team',
  },
  ko: {
    meeting: '거래처 미팅',
    coffee: '커피 한잔',
    long: '상반기 지역 협력 사업 계획을 함께 검토하고 다음 분기 일정을 확정하는 팀 전체 저녁 모임 겸 환영회 자리',
  },
};

/** Walks a new solo user through every screen and its main states, stopping at each. */
export async function tour(
  phone: BrowserPhone,
  language: 'ko' | 'en',
  stop: (name: string) => Promise<unknown>,
) {
  const { t } = wordsFor(language, 'Asia/Seoul');
  const { page } = phone;
  const titles = TITLES[language];
  const button = (name: string) => page.getByRole('button', { name }).first().click();
  const exactly = (name: string) => page.getByRole('button', { name, exact: true }).last().click();
  const tab = (name: 'Today' | 'Calendar' | 'Friends' | 'Settings') =>
    page.getByRole('tab', { name: t(`common.tab.${name}`) }).click();
  const search = async (query: string, result: string) => {
    await page.getByRole('textbox', { name: t('places.search') }).fill(query);
    await page.getByText(result).first().waitFor();
  };

  await page.getByText(t('onboarding.start')).waitFor();
  await stop('welcome');
  await button(t('onboarding.start'));
  await stop('home');
  await search('신림', '신림역');
  await stop('home-results');
  await button('신림역');
  await stop('habits');
  await exactly(t('onboarding.next'));
  await stop('notifications');
  await button(t('onboarding.notifications.allow'));
  await page.getByText(t('onboarding.location.title')).waitFor();
  await stop('location');
  await button(t('onboarding.notNow'));
  await page.getByText(t('today.nothingToday')).waitFor();
  await stop('today-empty');

  await phone.add({
    title: titles.meeting,
    place: '강남',
    start: '15:00',
    minutes: 70,
    bring: language === 'ko' ? ['노트북', '우산'] : ['Laptop', 'Umbrella'],
  });
  await phone.add({
    title: titles.coffee,
    place: '성수',
    start: '16:30',
    color: '#EC4899',
    alreadyOut: true,
  });
  await phone.add({
    title: titles.long,
    place: '혜화',
    start: '21:00',
    minutes: 180,
    color: '#8B5CF6',
    repeat: { rule: 'weekly', weekdays: [2, 4], until: null, skipHolidays: false },
  });
  await phone.setClock('13:45');
  await stop('today-question');
  await exactly(t('common.startFrom.home'));
  await stop('today');

  await button(t('common.addAppointment'));
  await exactly(t('common.save'));
  await stop('editor-errors');
  await page.getByRole('textbox', { name: t('editor.title'), exact: true }).fill(titles.meeting);
  await button(t('editor.choosePlace'));
  await search('zzzzqq', t('places.nothingTitle', { query: 'zzzzqq' }));
  await stop('search-nothing');
  await search('Jamsil', '잠실역');
  await button('잠실역');
  await button(t('editor.start'));
  await page.getByRole('radio', { name: t('common.hourOption', { value: 19 }) }).click();
  await stop('editor-time');
  await exactly(t('common.done'));
  await stop('editor');
  await button(t('editor.date'));
  await stop('editor-date');
  await exactly(t('common.close'));
  await button(t('editor.repeat'));
  await page.getByRole('radio', { name: t('editor.rule.weekly') }).click();
  await stop('editor-repeat');
  await page.getByRole('switch', { name: t('editor.ownMinutes') }).click();
  await page.getByRole('radio', { name: t('common.color.green') }).click();
  await stop('editor-end');
  await exactly(t('common.close'));
  await stop('editor-discard');
  await exactly(t('editor.discard'));

  await button(`${titles.meeting}, `);
  await stop('detail');
  await page.getByRole('radio', { name: t('common.status.arrived') }).scrollIntoViewIfNeeded();
  await stop('detail-end');
  await exactly(t('common.back'));
  await button(`${titles.long}, `);
  await stop('detail-long');
  await page.getByRole('switch', { name: t('detail.lastTrainAlert') }).click();
  await stop('detail-last-train');
  await exactly(t('detail.delete'));
  await stop('delete-scope');
  await button(t('editor.scope.this'));
  await page.getByText(t('common.undo')).waitFor();
  await stop('undo');

  await phone.setClock('14:08');
  await stop('today-late-start');
  await phone.press('preparing');
  await button(`${titles.meeting} · `);
  await stop('countdown');
  await phone.setClock('14:42');
  await stop('running-late');
  await exactly(t('common.close'));
  await phone.setPermission('notifications', 'denied');
  await phone.setAirplane(true);
  await stop('today-offline');
  await phone.setAirplane(false);

  await tab('Calendar');
  await button(t('common.nextMonth'));
  await button(t('common.nextMonth'));
  await stop('calendar');
  await tab('Friends');
  await stop('friends');
  await tab('Settings');
  await stop('settings');
  await page.getByRole('switch', { name: t('settings.autoStatus') }).click();
  await stop('auto-status');
  await exactly(t('common.close'));
  await page.getByRole('radio', { name: 'English' }).scrollIntoViewIfNeeded();
  await stop('settings-middle');
  for (const [name, label] of [
    ['pace', t('pace.title')],
    ['alert-check', t('settings.check.title')],
    ['sources', t('settings.sources')],
  ]) {
    await button(label);
    await stop(name);
    await exactly(t('common.back'));
  }
  await stop('settings-end');
}
