export { setAttachments } from './attachments';
export { openMediaUrl, signedMediaUrl } from './links';
