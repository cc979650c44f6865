export { PlacePicker } from './components/PlacePicker';
export { PlaceSearch } from './components/PlaceSearch';
