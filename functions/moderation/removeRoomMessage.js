import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { requireEditor } from "../common/callers.js";
import { parseArguments } from "../common/parseArguments.js";
import { ROOM_CONVERSATION_ID } from "../domain/conversationId.js";
import { idSchema } from "../domain/fieldSchemas.js";
import { removeMessage } from "./messageVisibility.js";

const argumentsSchema = v.object({ messageId: idSchema });

/** Removes a room message without a report. A direct message can be removed only through its report. */
export const removeRoomMessage = onCall(async (request) => {
  const editor = await requireEditor(request);
  const { messageId } = parseArguments(argumentsSchema, request.data);
  await removeMessage(
    { conversationId: ROOM_CONVERSATION_ID, messageId },
    editor.id,
  );
});
