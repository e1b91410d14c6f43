import { useExternalLink } from "../../lib/hooks/useExternalLink";
import FactLine from "../guide/FactLine";
import PillButton from "../PillButton";
import SurfaceCard from "../SurfaceCard";

/** The price, and the booking link while the event `isAttendable`. */
export default function EventBookingCard({ event, isAttendable }) {
  const openExternalLink = useExternalLink();
  const isBookable = isAttendable && Boolean(event.bookingUrl);

  if (!event.priceText && !isBookable) {
    return null;
  }
  return (
    <SurfaceCard>
      <FactLine
        icon="ticket"
        label="Price"
        value={event.priceText ?? "See the booking page"}
        trailing={
          isBookable && (
            <PillButton
              role="link"
              label="Book"
              icon="open-outline"
              variant="tinted"
              size="small"
              onPress={() => openExternalLink(event.bookingUrl)}
            />
          )
        }
      />
    </SurfaceCard>
  );
}
