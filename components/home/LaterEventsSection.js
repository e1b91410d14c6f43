import { router } from "expo-router";
import { useWindowDimensions } from "react-native";
import EventPhotoCard from "../events/EventPhotoCard";
import CardCarousel from "../guide/CardCarousel";
import SectionHeading from "../SectionHeading";

const CARD_WIDTH_RATIO = 0.72;

export default function LaterEventsSection({ events, isWithinStay }) {
  const cardWidth = Math.round(useWindowDimensions().width * CARD_WIDTH_RATIO);

  if (events.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading
        title="Coming up"
        subtitle={isWithinStay ? "Next in your stay" : "Next in the resort"}
        onLinkPress={() =>
          router.navigate(
            isWithinStay ? "/events?scope=stay" : "/events?scope=upcoming",
          )
        }
      />
      <CardCarousel cardWidth={cardWidth}>
        {events.map((event) => (
          <EventPhotoCard
            key={event.id}
            event={event}
            style={{ width: cardWidth }}
          />
        ))}
      </CardCarousel>
    </>
  );
}
