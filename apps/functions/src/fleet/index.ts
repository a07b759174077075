export { logService, voidService } from './services';
