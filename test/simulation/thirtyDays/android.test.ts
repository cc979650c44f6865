import { testThirtyDaysOn } from './seeds';

testThirtyDaysOn('android');
