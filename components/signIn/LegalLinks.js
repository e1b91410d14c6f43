import { useRouter } from "expo-router";
import { StyleSheet, View } from "react-native";
import PillButton from "../PillButton";

export default function LegalLinks() {
  const router = useRouter();

  return (
    <View style={styles.links}>
      <PillButton
        label="Community rules"
        variant="text"
        size="small"
        onPress={() => router.navigate("/community-rules")}
      />
      <PillButton
        label="Privacy notice"
        variant="text"
        size="small"
        onPress={() => router.navigate("/privacy")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
