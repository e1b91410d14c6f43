import { useConfirmDialog } from "../../lib/contexts/OverlayContext";
import { useServerAction } from "../../lib/hooks/useServerAction";
import PillButton from "../PillButton";

/** A PillButton that shows the optional `confirmation` dialog, runs `sendRequest`, and shows the outcome. */
export default function ServerActionButton({
  confirmation,
  sendRequest,
  successTitle,
  failureTitle,
  ...buttonProps
}) {
  const requestConfirmation = useConfirmDialog();
  const { runAction, isPending } = useServerAction();

  async function handlePress() {
    if (!confirmation || (await requestConfirmation(confirmation))) {
      await runAction(sendRequest, { successTitle, failureTitle });
    }
  }

  return (
    <PillButton {...buttonProps} isBusy={isPending} onPress={handlePress} />
  );
}
