import { searchEvents, searchVenues } from "../../lib/guide/guideSearch";
import {
  selectFeaturedVenues,
  selectVenues,
} from "../../lib/guide/venueSelection";

const cafeVenue = {
  id: "cafe",
  name: "Café Κάβος",
  description: "Iced coffee",
  category: "other",
  featured: false,
};
const clubVenue = {
  id: "club",
  name: "Zenith",
  description: "Two floors",
  category: "club",
  featured: true,
};
const barVenue = {
  id: "bar",
  name: "anchor",
  description: "Cocktails",
  category: "bar",
  featured: false,
};
const venues = [cafeVenue, clubVenue, barVenue];
const venuesById = new Map(venues.map((venue) => [venue.id, venue]));
const quizEvent = {
  title: "Quiz Night",
  description: "Teams of four",
  venueId: "cafe",
};
const swimEvent = {
  title: "Sunrise Swim",
  description: "Bring a towel",
  venueId: null,
};
const events = [quizEvent, swimEvent];

describe("searchEvents", () => {
  test.each([
    ["the title", "quiz"],
    ["the venue name", "ΚΑΒΟΣ"],
    ["the description", "teams"],
    ["words from different fields", "four cafe night"],
  ])("matches %s", (_description, query) => {
    expect(searchEvents(events, venuesById, query)).toEqual([quizEvent]);
  });

  test("adds no text for a missing venue", () => {
    expect(searchEvents(events, venuesById, "undefined")).toEqual([]);
  });

  test("uses the new name of a venue that was renamed after an earlier search", () => {
    searchEvents(events, venuesById, "cafe");
    const renamedVenuesById = new Map([
      ["cafe", { ...cafeVenue, name: "Lighthouse" }],
    ]);

    expect(searchEvents(events, renamedVenuesById, "lighthouse")).toEqual([
      quizEvent,
    ]);
  });
});

test.each(["cafe", "coffee"])(
  "searchVenues matches %j in the name or description",
  (query) => {
    expect(searchVenues(venues, query)).toEqual([cafeVenue]);
  },
);

test("selectVenues orders featured venues first, then by name regardless of case", () => {
  expect(selectVenues(venues, null)).toEqual([clubVenue, barVenue, cafeVenue]);
});

test("selectVenues keeps one category", () => {
  expect(selectVenues(venues, "bar")).toEqual([barVenue]);
});

test("selectFeaturedVenues omits the other venues", () => {
  expect(selectFeaturedVenues(venues)).toEqual([clubVenue]);
});
