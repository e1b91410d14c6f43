// Every number is fictional. The national emergency numbers are in the app's bundle.
export const USEFUL_NUMBERS = [
  {
    label: "Resort night patrol",
    group: "emergency",
    phone: "+30 555 010 0201",
    note: "Will walk you home, 22:00–07:00",
  },
  {
    label: "Kavos medical centre",
    group: "medical",
    phone: "+30 555 010 0202",
    note: "Open 24 hours. Bring ID and your insurance details",
  },
  {
    label: "Late-night pharmacy",
    group: "medical",
    phone: "+30 555 010 0203",
    note: "Every day 08:00–02:00",
  },
  {
    label: "Dentist",
    group: "medical",
    phone: "+30 555 010 0204",
    note: "In Lefkimmi, ten minutes by taxi",
  },
  {
    label: "Kavos taxis",
    group: "transport",
    phone: "+30 555 010 0205",
    note: "24 hours. Agree the fare before you set off",
  },
  {
    label: "Airport transfers",
    group: "transport",
    phone: "+30 555 010 0206",
    note: "Book a day ahead and allow 75 minutes",
  },
  { label: "Bus information", group: "transport", phone: "+30 555 010 0207" },
  {
    label: "Lost property",
    group: "other",
    phone: "+30 555 010 0208",
    note: "Collects from the clubs each morning. Open 12:00–20:00",
  },
  {
    label: "Glendi help desk",
    group: "other",
    phone: "+30 555 010 0209",
    note: "Every day 10:00–22:00",
  },
];
