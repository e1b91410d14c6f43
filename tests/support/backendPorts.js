import { getTestPorts } from "../../dev/backend/addresses";

/** The ports of this Jest worker's backend. */
export const BACKEND_PORTS = getTestPorts(Number(process.env.JEST_WORKER_ID));
