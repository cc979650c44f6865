import { testThirtyDaysOn } from './seeds';

testThirtyDaysOn('ios');
