import { expect } from 'vitest';
import { STACK_PATH } from '../../dev/stack';
import { takeConsoleErrors } from '../browser/support/chromium';
import { tour } from './support/tour';

/** Makes IndexedDB's method of that name throw, for as long as the tab's storage names it. */
function breakOnDemand() {
  for (const method of ['getAllKeys', 'put'] as const) {
    IDBObjectStore.prototype[method] = new Proxy(IDBObjectStore.prototype[method], {
      apply(...call) {
        if (sessionStorage.broken === method) throw new Error('The disk failed');
        return Reflect.apply(...call);
      },
    }) as never;
  }
}

tour('Failures', { home: '신림' }, async (visitor) => {
  const { phone, page, sample, stop, tap, pick, openDetail } = visitor;
  const setBroken = (method: string) => page.evaluate((it) => (sessionStorage.broken = it), method);
  const id = await phone.add({ title: sample.long, place: '강남', start: '15:00' });
  const other = await phone.add({ title: sample.coffee, place: '강남', start: '16:00' });

  await page.addInitScript(breakOnDemand);
  await phone.simulate(async ({ phone: { disk } }, it) => {
    const keys = await disk.getAllKeys();
    await disk.multiSet([[keys.find((key) => key.endsWith(it))!, '{"cut off']]);
  }, other);
  await setBroken('getAllKeys');
  await phone.reload();
  await stop('storage-unreadable', 'common.storage.unreadable');
  await setBroken('');
  await tap('common.retry');
  await stop('storage-damaged', 'common.storage.damaged', { count: 1 });
  await tap('common.close');

  await openDetail(id);
  await tap('detail.edit');
  await pick('common.level.L4');
  await setBroken('put');
  await tap('common.save');
  await setBroken('');
  await stop('storage-full', 'common.storage.unwritable');
  await tap('common.save');

  await phone.core((core) => core.social.friends.contacts.setState(null as never, true));
  await expect.poll(takeConsoleErrors).not.toEqual([]);
  await stop('crash', 'common.crash.title');
  await phone.core((core) => core.social.friends.contacts.setState([], true));
  await tap('common.retry');
  await stop('crash-recovered', sample.long);

  await phone.simulate(({ phone: { disk } }) => disk.multiSet([['seulseul:format', '999']]));
  await phone.reload();
  await stop('storage-newer', 'common.storage.newerFormat');
});

tour('A build with no server', { home: '신림' }, async (visitor) => {
  const { phone, page, find, sample, stop, tap, tab, openDetail } = visitor;
  await page.route(`**${STACK_PATH}`, (call) => call.fulfill({ json: {} }));
  await phone.reload();
  await tab('Friends');
  await stop('serverless-friends', 'friends.unavailable');
  await tab('Settings');
  await find('button', 'settings.sources').scrollIntoViewIfNeeded();
  await stop('serverless-settings', 'account.onPhoneOnly');
  await openDetail(
    await phone.add({ title: sample.coffee, place: '강남', start: '15:00', mode: 'walk' }),
  );
  await stop('detail-walk', 'detail.plan');
  await tap('detail.share');
  await stop('serverless-share', 'friends.unavailableText');
});
