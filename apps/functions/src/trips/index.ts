export { requestCiot } from './requestCiot';
export { runTripCommand } from './runTripCommand';
