import { FieldValue, getFirestore } from "firebase-admin/firestore";
import { onSchedule } from "firebase-functions/scheduler";
import { fetchForecastDays } from "../clients/forecastService.js";

/** Replaces the forecast in one batch, so readers always see five days. A failure changes nothing. */
export const refreshForecast = onSchedule("every 60 minutes", async () => {
  const forecastDays = await fetchForecastDays();
  const collection = getFirestore().collection("forecast");
  const batch = getFirestore().batch();

  for (const reference of await collection.listDocuments()) {
    if (!forecastDays.some((day) => day.date === reference.id)) {
      batch.delete(reference);
    }
  }
  for (const day of forecastDays) {
    batch.set(collection.doc(day.date), {
      ...day,
      fetchedAt: FieldValue.serverTimestamp(),
    });
  }
  await batch.commit();
});
