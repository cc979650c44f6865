import { FRIEND_ACTIONS } from '../../support/sync/faults/friendActions';
import { SHARING_ACTIONS } from '../../support/sync/faults/sharingActions';
import { sweep } from '../../support/sync/faults/sweep';

sweep({ ...FRIEND_ACTIONS, ...SHARING_ACTIONS });
