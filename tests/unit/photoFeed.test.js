import {
  filterVisiblePhotos,
  listLocalPhotos,
  mergeGalleryPhotos,
} from "../../lib/photos/photoFeed";

function createUploadItem(id, fields) {
  return {
    id,
    type: "submitPhoto",
    payload: { caption: "" },
    status: "queued",
    createdAt: 0,
    ...fields,
  };
}

function listIds(photos) {
  return photos.map(({ id }) => id);
}

describe("listLocalPhotos", () => {
  test("lists queued photos newest first, without avatars", () => {
    const items = [
      createUploadItem("first"),
      createUploadItem("avatar", { type: "saveAvatar" }),
      createUploadItem("second"),
    ];

    expect(listIds(listLocalPhotos(items, [], "owner"))).toEqual([
      "second",
      "first",
    ]);
  });

  test("shows a sent photo as pending until its document arrives", () => {
    const items = [createUploadItem("photo", { status: "sent" })];

    expect(listLocalPhotos(items, [], "owner")).toMatchObject([
      { status: "pending", ownerId: "owner" },
    ]);
    expect(listLocalPhotos(items, [{ id: "photo" }], "owner")).toEqual([]);
  });
});

describe("filterVisiblePhotos", () => {
  test.each([
    ["queued", []],
    ["sent", []],
    ["failed", ["photo"]],
  ])("with a %s deletion, lists %j", (status, expectedIds) => {
    const outboxItems = [
      { type: "deletePhoto", status, payload: { photoId: "photo" } },
    ];

    const photos = filterVisiblePhotos([{ id: "photo" }], {
      blockedUserIds: new Set(),
      outboxItems,
    });

    expect(listIds(photos)).toEqual(expectedIds);
  });
});

describe("mergeGalleryPhotos", () => {
  const approvedPhotos = [
    { id: "new", createdAt: 30 },
    { id: "old", createdAt: 10 },
  ];

  test.each([
    [
      "sorts an own photo by its time",
      { id: "own", createdAt: 20 },
      true,
      ["new", "own", "old"],
    ],
    [
      "lists an own approved photo once",
      { id: "new", createdAt: 30 },
      true,
      ["new", "old"],
    ],
    [
      "omits an own photo that belongs to a later page",
      { id: "own", createdAt: 5 },
      true,
      ["new", "old"],
    ],
    [
      "appends an old own photo to the last page",
      { id: "own", createdAt: 5 },
      false,
      ["new", "old", "own"],
    ],
    [
      "leads with a local photo although the phone's clock is slow",
      { id: "own", createdAt: 5, isLocal: true },
      true,
      ["own", "new", "old"],
    ],
  ])("%s", (_description, ownPhoto, hasMore, expectedIds) => {
    expect(
      listIds(
        mergeGalleryPhotos({ approvedPhotos, ownPhotos: [ownPhoto], hasMore }),
      ),
    ).toEqual(expectedIds);
  });
});
