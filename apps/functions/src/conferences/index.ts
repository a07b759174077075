export { uploadPhoto } from './photos';
export { submitConference } from './submitConference';
