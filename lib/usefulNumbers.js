import { buildDialUrl } from "../functions/domain/phoneNumber";

/** Greece's national numbers are in the bundle, so that a first launch with no signal has them. */
export const NATIONAL_NUMBERS = {
  general: {
    id: "national-112",
    group: "emergency",
    label: "Emergency",
    phone: "112",
    note: "Free, and they speak English.",
  },
  police: {
    id: "national-100",
    group: "emergency",
    label: "Police",
    phone: "100",
    icon: "shield",
  },
  ambulance: {
    id: "national-166",
    group: "emergency",
    label: "Ambulance",
    phone: "166",
    icon: "medkit",
  },
  fire: {
    id: "national-199",
    group: "emergency",
    label: "Fire brigade",
    phone: "199",
    icon: "flame",
  },
  coastGuard: {
    id: "national-108",
    group: "emergency",
    label: "Coast guard",
    phone: "108",
    icon: "boat",
  },
};

export const NUMBER_GROUP_OPTIONS = [
  { value: "emergency", label: "Emergency", icon: "warning" },
  { value: "medical", label: "Medical", icon: "medkit" },
  { value: "transport", label: "Transport", icon: "car" },
  { value: "other", label: "Other", icon: "call" },
];

const NATIONAL_DIAL_URLS = new Set(
  Object.values(NATIONAL_NUMBERS).map(({ phone }) => buildDialUrl(phone)),
);

/** Returns the editors' entries in `group` by label, except any that repeats a national number. */
export function getLocalNumbers(usefulNumbers, group) {
  return usefulNumbers
    .filter(
      (entry) =>
        entry.group === group &&
        !NATIONAL_DIAL_URLS.has(buildDialUrl(entry.phone)),
    )
    .sort((first, second) => first.label.localeCompare(second.label));
}

/** Returns each non-empty group with its `entries`, the national numbers first. */
export function groupUsefulNumbers(usefulNumbers) {
  return NUMBER_GROUP_OPTIONS.map((option) => ({
    ...option,
    entries: [
      ...Object.values(NATIONAL_NUMBERS).filter(
        (entry) => entry.group === option.value,
      ),
      ...getLocalNumbers(usefulNumbers, option.value),
    ],
  })).filter((group) => group.entries.length > 0);
}
