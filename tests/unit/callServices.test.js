import { getCallServices } from "../../lib/callServices";

function getEntryLabels(serviceLabel, { group, labels }) {
  const usefulNumbers = labels.map((label) => ({
    label,
    group,
    phone: "26620 00001",
  }));
  return getCallServices(usefulNumbers)
    .find((service) => service.label === serviceLabel)
    .entries.map((entry) => entry.label);
}

test("lists the medical centre before the other medical numbers", () => {
  const labels = ["Pharmacy", "Dental clinic", "Kavos Medical Centre"];

  expect(
    getEntryLabels("Medical centre", { group: "medical", labels }),
  ).toEqual(["Kavos Medical Centre", "Dental clinic", "Pharmacy"]);
});

test("lists taxis before the other transport numbers", () => {
  const labels = ["Spiros Cabs", "Airport transfers", "Kavos taxis"];

  expect(getEntryLabels("Taxi", { group: "transport", labels })).toEqual([
    "Kavos taxis",
    "Spiros Cabs",
    "Airport transfers",
  ]);
});
