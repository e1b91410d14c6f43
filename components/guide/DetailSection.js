import { StyleSheet, View } from "react-native";
import AppText from "../AppText";

export default function DetailSection({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
});
