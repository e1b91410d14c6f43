import { collection, doc, query, where } from "firebase/firestore";
import { commitWrite } from "./commitWrite";
import { subscribeToQuery } from "./subscriptions";

function getBlockReference(firestore, { blockerId, blockedId }) {
  return doc(firestore, "blocks", `${blockerId}_${blockedId}`);
}

export function subscribeToBlocks({ firestore }, userId, observer) {
  return subscribeToQuery(
    query(collection(firestore, "blocks"), where("blockerId", "==", userId)),
    observer,
  );
}

export function createBlock({ firestore }, block) {
  return commitWrite(firestore, (transaction) =>
    transaction.set(getBlockReference(firestore, block), block),
  );
}

export function deleteBlock({ firestore }, block) {
  return commitWrite(firestore, (transaction) =>
    transaction.delete(getBlockReference(firestore, block)),
  );
}
