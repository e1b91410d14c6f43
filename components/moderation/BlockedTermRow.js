import { memo } from "react";
import { removeBlockedTerm } from "../../lib/api/moderation";
import { useServices } from "../../lib/contexts/ServicesContext";
import CompactRow from "../CompactRow";
import IconTile from "../IconTile";
import ServerActionButton from "./ServerActionButton";

function BlockedTermRow({ term }) {
  const { firebase } = useServices();

  return (
    <CompactRow
      leading={<IconTile icon="ban-outline" size={34} />}
      title={term}
      trailing={
        <ServerActionButton
          label="Unblock"
          accessibilityLabel={`Unblock ${term}`}
          variant="text"
          size="small"
          sendRequest={() => removeBlockedTerm(firebase, term)}
          successTitle={`"${term}" is allowed again`}
          failureTitle="Couldn't unblock the term"
        />
      }
    />
  );
}

export default memo(BlockedTermRow);
