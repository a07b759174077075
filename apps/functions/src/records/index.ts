export { deleteRecord } from './deleteRecord';
