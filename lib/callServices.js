import { normalizeSearchText } from "../functions/domain/textSearch";
import { getLocalNumbers, NATIONAL_NUMBERS } from "./usefulNumbers";

const POLICE_SERVICE = {
  label: "Police",
  icon: "shield",
  entries: [NATIONAL_NUMBERS.police],
};
const AMBULANCE_SERVICE = {
  label: "Ambulance",
  icon: "medkit",
  entries: [NATIONAL_NUMBERS.ambulance],
};

// A group also holds numbers such as a dentist's or a bus company's, and only the label tells them apart.
const MEDICAL_CENTER_PATTERN =
  /medical|health cent|doctor|hospital|(?<!dental )clinic/;
const TAXI_PATTERN = /taxi|\bcabs?\b/;

/** Returns the local numbers of `group`, those whose label matches `labelPattern` first. */
function getRankedNumbers(usefulNumbers, group, labelPattern) {
  const entries = getLocalNumbers(usefulNumbers, group);
  const matchingEntries = entries.filter((entry) =>
    labelPattern.test(normalizeSearchText(entry.label)),
  );
  const otherEntries = entries.filter(
    (entry) => !matchingEntries.includes(entry),
  );
  return [...matchingEntries, ...otherEntries];
}

/**
 * Returns `[{ label, icon, entries }]` for the emergency assistance screen. Before the first sync there are
 * no local numbers: the ambulance replaces the medical centre, and there is no taxi.
 */
export function getCallServices(usefulNumbers) {
  const medicalService = {
    label: "Medical centre",
    icon: "medkit",
    entries: getRankedNumbers(usefulNumbers, "medical", MEDICAL_CENTER_PATTERN),
  };
  const taxiService = {
    label: "Taxi",
    icon: "car",
    entries: getRankedNumbers(usefulNumbers, "transport", TAXI_PATTERN),
  };
  return [
    POLICE_SERVICE,
    medicalService.entries.length > 0 ? medicalService : AMBULANCE_SERVICE,
    taxiService,
  ].filter((service) => service.entries.length > 0);
}
