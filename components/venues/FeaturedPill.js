import StatusPill from "../StatusPill";

export default function FeaturedPill() {
  return <StatusPill label="Featured" icon="star" tone="warning" />;
}
