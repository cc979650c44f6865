import type { Simulator } from '../browser/simulator';
import type { DemoActor, DemoPerson } from './actor';

const USER = { names: { ko: '민아', en: 'Mina' }, homeStation: '신림' };
const FRIEND = { names: { ko: '준', en: 'Jun' }, homeStation: '왕십리' };

async function cast(simulator: Simulator, person: DemoPerson): Promise<DemoActor> {
  await simulator.phone.settled();
  simulator.phone.setAirplane(false);
  simulator.changePermission('notifications', 'granted');
  await simulator.demo.onboard(person);
  return simulator.demo;
}

/** Loading it again on the same day doubles nothing. */
export async function loadDemoWeek(usersPhone: Simulator, friendsPhone?: Simulator): Promise<void> {
  const user = await cast(usersPhone, USER);
  const dinner = await user.fillWeek();
  if (!friendsPhone) return;

  const friend = await cast(friendsPhone, FRIEND);
  const [mine, theirs] = await Promise.all([user.introduce(USER), friend.introduce(FRIEND)]);
  await user.addFriend(theirs.code);
  await friend.addFriend(mine.code);
  await user.invite(dinner, theirs.uid);
  await friend.accept(dinner);
}
