import { deleteDoc, deleteField, doc, setDoc } from "firebase/firestore";
import { updateProfile } from "../../lib/api/profile";
import {
  getAllowedCallers,
  getAllowedReaders,
  setUpRulesTests,
} from "../support/rulesCallers";

setUpRulesTests();

function getAllowedUpdaters(fields) {
  return getAllowedCallers((firebase) =>
    updateProfile(firebase, "owner", fields),
  );
}

test("only the owner reads a profile", async () => {
  expect(await getAllowedReaders("users/owner")).toEqual(["owner"]);
});

test("only the user can tell that their profile is absent", async () => {
  expect(await getAllowedReaders("users/deleted")).toEqual(["deleted"]);
});

test.each([
  { displayName: "Al" },
  { displayName: "Α".repeat(30) },
  { displayName: "🎉🎉" },
  { displayName: "🎉".repeat(15) },
  { allowContact: true },
  { stayStart: "2027-07-01", stayEnd: "2027-07-01" },
  { stayStart: "2027-07-01", stayEnd: "2027-08-29" },
  { stayStart: null, stayEnd: null },
])("only the owner saves %j", async (fields) => {
  expect(await getAllowedUpdaters(fields)).toEqual(["owner"]);
});

test.each([
  { role: "editor" },
  { suspendedUntil: null },
  { pushToken: "token" },
  { pushPlatform: "ios" },
  { avatarUrl: "https://example.com/avatar.jpg" },
  { avatarKey: "media/avatar.jpg" },
  { createdAt: null },
  { termsAcceptedAt: null },
  { isPremium: true },
])("no client writes the server's field in %j", async (fields) => {
  expect(await getAllowedUpdaters(fields)).toEqual([]);
});

test.each([
  { displayName: "A" },
  { displayName: "A".repeat(31) },
  { displayName: "\u3164 \u200B" },
  { displayName: "\u115F\u1160\u2800\uFFA0\u0301" },
  { displayName: "Ana\nStaff" },
  { displayName: "Ana\u2028Staff" },
  { displayName: "Ana\u202E" },
  { displayName: "Ana\u2066" },
  { displayName: ["A", "B"] },
  { displayName: deleteField() },
  { allowContact: "true" },
  { stayStart: "2027-07-01", stayEnd: null },
  { stayStart: null, stayEnd: "2027-07-01" },
  { stayStart: "2027-07-02", stayEnd: "2027-07-01" },
  { stayStart: "2027-07-01", stayEnd: "2027-08-30" },
  { stayStart: "2027-02-30", stayEnd: "2027-03-05" },
  { stayStart: "2027-07-01x", stayEnd: "2027-07-02" },
  { stayStart: "2027-07-01", stayEnd: "2027-07-02x" },
])("no client saves the invalid value in %j", async (fields) => {
  expect(await getAllowedUpdaters(fields)).toEqual([]);
});

test("no client creates a profile", async () => {
  const profile = {
    displayName: "Ana",
    stayStart: null,
    stayEnd: null,
    allowContact: false,
  };

  expect(
    await getAllowedCallers(({ firestore }) =>
      setDoc(doc(firestore, "users/deleted"), profile),
    ),
  ).toEqual([]);
});

test("no client deletes a profile", async () => {
  expect(
    await getAllowedCallers(({ firestore }) =>
      deleteDoc(doc(firestore, "users/owner")),
    ),
  ).toEqual([]);
});
