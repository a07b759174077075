export { cancelLoad, updateLoad } from './loadCallables';
