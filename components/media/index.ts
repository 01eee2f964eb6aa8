export * from './FailedMediaNotice';
export * from './MediaField';
export * from './MediaThumbnail';
export * from './UploadsNotice';
