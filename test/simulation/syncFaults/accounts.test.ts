import { ACCOUNT_ACTIONS } from '../../support/sync/faults/accountActions';
import { sweep } from '../../support/sync/faults/sweep';

sweep(ACCOUNT_ACTIONS);
