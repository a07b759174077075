export { cancelLoad, importLoads, updateLoad } from './loadCallables';
