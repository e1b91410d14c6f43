import { MAX_MESSAGE_LENGTH } from "../functions/domain/chat";
import { getErrorReason, isConnectionError } from "./api/errors";

const DEFAULT_MESSAGE = "Something went wrong. Please try again.";
const CONNECTION_MESSAGE =
  "Can't connect right now. Check your signal and try again.";

/** The text that users see for each `reason` of a refusal. */
const MESSAGES_BY_REASON = {
  "sign-in-required": "Please sign in again.",
  "editor-required": "Only editors can do this.",
  suspended: "Your account is suspended, so you can't post right now.",
  "rate-limited": "That's too many in a short time. Please wait a moment.",
  "invalid-argument": "Some of those details aren't right. Please check them.",
  "storage-full":
    "Your phone's storage is full. Free up some space and try again.",

  "code-incorrect": "That code isn't right. Check the email and try again.",
  "code-expired": "That code has expired or been used. Ask for a new one.",
  "link-expired": "This link has expired or been used. Ask for a new one.",
  "network-rate-limited":
    "Too many sign-ins from this network. Try mobile data, or wait a while.",
  "account-deleted":
    "This account has been deleted. Sign in again to start a new one.",

  "event-cancelled": "This event has been cancelled.",
  "event-not-found": "This event has been removed.",

  "contact-not-allowed": "This person isn't taking messages.",
  "awaiting-reply": "Wait for a reply before sending more messages.",
  "message-blank": "Type a message first.",
  "message-too-long": `Messages can be up to ${MAX_MESSAGE_LENGTH.toLocaleString("en-GB")} characters.`,

  "photo-too-large": "Photo too large",
  "unsupported-photo-format": "Only JPEG and HEIC photos can be added.",
  "unreadable-photo":
    "This photo is damaged and can't be opened. Try another one.",
  "too-many-pixels": "This photo has too many pixels. Try a smaller one.",
  "daily-photo-limit":
    "You can add 20 photos a day. Try this one again tomorrow.",
  "upload-missing": "The photo didn't arrive. Please try again.",
  "photo-file-missing":
    "This photo is no longer on your phone. Please add it again.",
  "already-reviewed":
    "Another editor got there first, or the owner deleted it.",
  "not-owner": "You can only change your own photos.",

  "blocked-term":
    "That includes a word that isn’t allowed here. Please reword it.",
  "content-unavailable": "That has already been removed.",
  "own-content": "You can’t report yourself.",
  "report-limit-reached":
    "You’ve sent a lot of reports. Please try again in an hour.",
  "user-not-found": "That account has been deleted.",
  "target-is-editor": "Staff accounts can’t be suspended.",
  "too-many-blocked-terms": "The list is full. Remove a term first.",

  "content-deleted": "This has been deleted, so it can no longer be changed.",
  "venue-not-found": "That place has been deleted. Pick another.",
  "venue-has-events":
    "This place still has events coming up. Move or delete them first.",
};

export function getReasonMessage(reason) {
  return MESSAGES_BY_REASON[reason] ?? DEFAULT_MESSAGE;
}

export function getErrorMessage(error) {
  return isConnectionError(error)
    ? CONNECTION_MESSAGE
    : getReasonMessage(getErrorReason(error));
}
