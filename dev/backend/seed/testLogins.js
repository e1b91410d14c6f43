import { buildSeedId } from "./seededRandom.js";

/** The seeded accounts to sign in with. Their codes arrive in the dev inbox, as any other address's do. */
export const TEST_LOGINS = [
  {
    email: "alex@example.com",
    displayName: "Alex Morgan",
    role: "holidaymaker",
    description: "has a plan, unread messages and photos",
  },
  {
    email: "jess@example.com",
    displayName: "Jess Cole",
    role: "holidaymaker",
    description: "has a conversation with Alex",
  },
  {
    email: "editor@example.com",
    displayName: "Eleni Vlachou",
    role: "editor",
    description: "has photos and reports to review",
  },
].map((login) => ({
  ...login,
  userId: buildSeedId("users", login.displayName),
}));
