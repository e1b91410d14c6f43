import { useRouter } from "expo-router";
import CompactRow from "../../../components/CompactRow";
import EditorListScreen from "../../../components/editor/EditorListScreen";
import IconTile from "../../../components/IconTile";
import { useGuideCollection } from "../../../lib/hooks/useGuideCollection";
import { NUMBER_GROUP_OPTIONS } from "../../../lib/usefulNumbers";

const EMPTY_NOTICE = {
  icon: "call",
  title: "No local numbers",
  message:
    "The national emergency numbers are built in. Tap + to add the medical centre or a taxi.",
};

function getGroupIndex(usefulNumber) {
  return NUMBER_GROUP_OPTIONS.findIndex(
    ({ value }) => value === usefulNumber.group,
  );
}

function compareUsefulNumbers(first, second) {
  return (
    getGroupIndex(first) - getGroupIndex(second) ||
    first.label.localeCompare(second.label)
  );
}

function EditorNumberRow({ usefulNumber }) {
  const router = useRouter();
  const group = NUMBER_GROUP_OPTIONS[getGroupIndex(usefulNumber)];

  return (
    <CompactRow
      title={usefulNumber.label}
      subtitle={`${group.label} · ${usefulNumber.phone}`}
      leading={<IconTile icon={group.icon} />}
      onPress={() =>
        router.navigate(`/editor/useful-numbers/${usefulNumber.id}`)
      }
    />
  );
}

export default function EditorUsefulNumberListScreen() {
  const router = useRouter();
  const { documents } = useGuideCollection("usefulNumbers");

  return (
    <EditorListScreen
      collectionName="usefulNumbers"
      title="Useful numbers"
      noun="number"
      documents={[...documents].sort(compareUsefulNumbers)}
      renderItem={({ item }) => <EditorNumberRow usefulNumber={item} />}
      emptyNotice={EMPTY_NOTICE}
      onCreate={() => router.navigate("/editor/useful-numbers/new")}
    />
  );
}
