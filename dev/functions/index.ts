import { createFunctions } from '../../functions/src/createFunctions';
import { createLocalPushGateway } from '../providers/pushGateway';
import { standInSignIn } from '../providers/signIn';
import { standInFeeds } from './feeds';
import { inCallersWorld, now } from './world';

const packsDir = process.env.PACKS_DIR ?? '';

const functions = createFunctions({
  packsDir,
  now,
  ...standInFeeds(packsDir),
  signIn: standInSignIn,
  push: createLocalPushGateway(),
});

module.exports = { ...functions, plan: inCallersWorld(functions.plan) };
