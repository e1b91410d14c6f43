import { StyleSheet } from "react-native";
import StatusPill from "../StatusPill";

/** Renders nothing unless `userRole` is "editor". Only the server writes roles, and no text can draw this pill. */
export default function StaffBadge({ userRole }) {
  if (userRole !== "editor") {
    return null;
  }
  return (
    <StatusPill
      label="Staff"
      icon="shield-checkmark"
      tone="success"
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: "center", paddingHorizontal: 7, paddingVertical: 2 },
});
