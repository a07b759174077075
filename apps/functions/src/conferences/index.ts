export { deleteOrphanPhotos } from './deleteOrphanPhotos';
export { uploadPhoto } from './photos';
export { submitConference } from './submitConference';
