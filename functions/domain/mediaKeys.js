// Every object of a user is under one of two prefixes, and every object of a photo under one. A deletion lists the
// prefix, and so also finds an object that an interrupted call wrote and never recorded.

import * as v from "valibot";

export const UPLOAD_ROOT_PREFIX = "uploads/";
export const CONTENT_IMAGE_ROOT_PREFIX = "media/content/";

export const objectKeySchema = v.pipe(v.string(), v.maxLength(300));

export function buildUploadPrefix(userId) {
  return `${UPLOAD_ROOT_PREFIX}${userId}/`;
}

export function buildUploadKey(userId, clientId) {
  return `${buildUploadPrefix(userId)}${clientId}.jpg`;
}

export function buildUserMediaPrefix(userId) {
  return `media/users/${userId}/`;
}

export function buildPhotoPrefix(userId, photoId) {
  return `${buildUserMediaPrefix(userId)}photos/${photoId}/`;
}

export function buildAvatarPrefix(userId, clientId) {
  return `${buildUserMediaPrefix(userId)}avatars/${clientId}/`;
}

/** Guide images belong to the guide, so they outlive the account of the editor who added them. */
export function buildContentImagePrefix(clientId) {
  return `${CONTENT_IMAGE_ROOT_PREFIX}${clientId}/`;
}

export function buildMediaUrl(mediaBaseUrl, key) {
  return `${mediaBaseUrl.replace(/\/+$/, "")}/${key}`;
}
