import EmptyListNotice from "../EmptyListNotice";

export default function NoStayEventsNotice({ onShowUpcoming }) {
  return (
    <EmptyListNotice
      icon="calendar-outline"
      title="No events in your dates yet."
      message="New nights are added all season."
      actions={[{ label: "See all upcoming events", onPress: onShowUpcoming }]}
    />
  );
}
