import AppText from "../AppText";
import DetailSection from "./DetailSection";

export default function DescriptionSection({ description }) {
  if (!description) {
    return null;
  }
  return (
    <DetailSection title="About">
      <AppText selectable>{description}</AppText>
    </DetailSection>
  );
}
