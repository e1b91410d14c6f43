import { randomUUID } from "node:crypto";
import { getAuth } from "firebase-admin/auth";
import { HOUR_MS } from "../../functions/domain/durations";
import { writeDocument } from "./database";

export function createTestEmail() {
  return `user-${randomUUID()}@example.com`;
}

/** Creates an Auth user who has no profile yet. */
export async function createTestAuthUser({
  id = randomUUID(),
  email = createTestEmail(),
} = {}) {
  await getAuth().createUser({ uid: id, email, emailVerified: true });
  return { id, email };
}

export async function createTestUser({ id, email, ...overrides } = {}) {
  const authUser = await createTestAuthUser({ id, email });
  const profile = {
    displayName: "Test User",
    avatarUrl: null,
    avatarKey: null,
    role: "holidaymaker",
    stayStart: null,
    stayEnd: null,
    allowContact: false,
    pushToken: null,
    pushPlatform: null,
    suspendedUntil: null,
    termsAcceptedAt: Date.now(),
    createdAt: Date.now(),
    ...overrides,
  };
  await writeDocument(`users/${authUser.id}`, profile);
  return { ...authUser, ...profile };
}

/** Creates a live document in the guide collection `collectionName`. */
export async function createTestContent(
  collectionName,
  { id = randomUUID(), ...fields },
) {
  const content = { updatedAt: Date.now(), deletedAt: null, ...fields };
  await writeDocument(`${collectionName}/${id}`, content);
  return { id, ...content };
}

export function createTestVenue(overrides) {
  return createTestContent("venues", {
    name: "Test Venue",
    category: "bar",
    description: "A bar on the main street.",
    lat: 39.386,
    lon: 20.113,
    phone: null,
    hours: null,
    imageUrls: [],
    featured: false,
    ...overrides,
  });
}

export function createTestEvent({
  startsAt = Date.now() + 24 * HOUR_MS,
  ...overrides
} = {}) {
  return createTestContent("events", {
    title: "Test Event",
    venueId: null,
    description: "A party by the sea.",
    startsAt,
    endsAt: startsAt + 4 * HOUR_MS,
    imageUrl: null,
    status: "scheduled",
    attendeeCount: 0,
    seriesId: null,
    cancellationReason: null,
    priceText: null,
    bookingUrl: null,
    ...overrides,
  });
}
