export { DetailScreen } from './screens/DetailScreen';
