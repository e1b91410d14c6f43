// Paths of the seed's files, relative to dev/media. The stand-in object store serves them under `media/seed/`.
import { buildMediaUrl } from "../../../functions/domain/mediaKeys.js";

export const getGuideImagePath = (imageName) => `guide/${imageName}.webp`;
export const getPhotoPath = (imageName) => `photos/${imageName}.jpg`;
export const getPhotoThumbnailPath = (imageName) =>
  `photos/${imageName}-thumbnail.webp`;
export const getAvatarPath = (imageName) => `avatars/${imageName}.jpg`;
export const getAudioPath = (trackKey) => `tracks/${trackKey}.mp3`;
export const getArtworkPath = (trackKey) => `tracks/${trackKey}.jpg`;
export const getVideoPath = (videoKey) => `videos/${videoKey}.mp4`;
export const getVideoThumbnailPath = (videoKey) => `videos/${videoKey}.webp`;

export function getSeedObjectKey(mediaPath) {
  return `media/seed/${mediaPath}`;
}

export function getSeedMediaUrl(mediaBaseUrl, mediaPath) {
  return buildMediaUrl(mediaBaseUrl, getSeedObjectKey(mediaPath));
}
