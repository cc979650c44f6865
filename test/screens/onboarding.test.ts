import { tour } from './support/tour';

const unasked = { notifications: 'undetermined', location: 'undetermined' } as const;

tour('Onboarding', { permissions: unasked }, async ({ sample, stop, tap, pick, type, tab }) => {
  await stop('welcome', 'onboarding.headline');
  await tap('account.returning');
  await stop('welcome-sign-in', 'account.signInText');
  await tap('common.close');
  await tap('onboarding.start');
  await stop('onboarding-home', 'places.coverageTitle');
  await type('places.search', sample.stations.home);
  await stop('onboarding-home-results', 'places.results');
  await tap(sample.stations.home);
  await pick('common.level.L3');
  await tap('onboarding.next');
  await tap('common.back');
  await stop('onboarding-habits', 'onboarding.habits.title');
  await tap('onboarding.next');
  await stop('onboarding-notifications', 'onboarding.notifications.title');
  await tap('onboarding.notifications.allow');
  await stop('onboarding-location', 'onboarding.location.title');
  await tap('onboarding.notNow');
  await stop('today-empty', 'today.nothingToday');
  await tab('Calendar');
  await stop('calendar-empty', 'calendar.addOne');
});
