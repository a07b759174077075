export * from './CameraAccessNotice';
export * from './PhotoField';
export * from './PhotoGallery';
export * from './useCameraPermission';
export * from './ViewfinderButton';
