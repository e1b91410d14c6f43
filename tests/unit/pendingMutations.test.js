import { countOtherAttendees } from "../../lib/offline/pendingMutations";

function buildPendingItem(isAttending) {
  return {
    payload: { isAttending },
    baseline: { otherAttendeeCount: 7, eventUpdatedAt: 1 },
  };
}

describe("countOtherAttendees", () => {
  test.each([
    ["neither snapshot", { attendeeCount: 7, updatedAt: 1 }, false],
    ["only the event", { attendeeCount: 8, updatedAt: 2 }, false],
    ["only the attendance", { attendeeCount: 7, updatedAt: 1 }, true],
    ["both snapshots", { attendeeCount: 8, updatedAt: 2 }, true],
  ])(
    "is unchanged when joining has reached %s",
    (_title, event, hasServerAttendance) => {
      const pendingItem = buildPendingItem(true);

      expect(
        countOtherAttendees(event, { hasServerAttendance, pendingItem }),
      ).toBe(7);
    },
  );

  test.each([
    ["only the event", { attendeeCount: 7, updatedAt: 2 }, true],
    ["only the attendance", { attendeeCount: 8, updatedAt: 1 }, false],
  ])(
    "is unchanged when leaving has reached %s",
    (_title, event, hasServerAttendance) => {
      const pendingItem = buildPendingItem(false);

      expect(
        countOtherAttendees(event, { hasServerAttendance, pendingItem }),
      ).toBe(7);
    },
  );

  test("follows the server once both snapshots show the change", () => {
    const otherAttendeeCount = countOtherAttendees(
      { attendeeCount: 20, updatedAt: 3 },
      { hasServerAttendance: true, pendingItem: buildPendingItem(true) },
    );

    expect(otherAttendeeCount).toBe(19);
  });
});
