// React reports each commit to the DevTools hook, which is how its own profiler finds rendered components.
const PERFORMED_WORK_FLAG = 1;

let activeCounts = null;

function getComponentName({ type }) {
  const component = typeof type === "function" ? type : type?.render;
  return component?.displayName ?? component?.name;
}

function countFiberRenders(fiber) {
  const previousFiber = fiber.alternate;
  const name = getComponentName(fiber);
  if (name && (!previousFiber || fiber.flags & PERFORMED_WORK_FLAG)) {
    activeCounts[name] = (activeCounts[name] ?? 0) + 1;
  }
  // React reuses the child list of a subtree that it skipped.
  if (fiber.child === previousFiber?.child) return;
  for (let child = fiber.child; child; child = child.sibling)
    countFiberRenders(child);
}

// The test renderer does not register its reconciler with the hook by itself.
jest.mock("react-reconciler", () => (hostConfig) => {
  const reconciler = jest.requireActual("react-reconciler")(hostConfig);
  reconciler.injectIntoDevTools();
  return reconciler;
});

Object.assign(globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__, {
  isDisabled: false,
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot(_rendererId, root) {
    if (activeCounts) countFiberRenders(root.current);
  },
});

/** Returns how often each component rendered, mounts included, while `runAction` ran: `{ EventRow: 1, … }`. */
export async function countRenders(runAction) {
  const renderCounts = {};
  activeCounts = renderCounts;
  try {
    await runAction();
  } finally {
    activeCounts = null;
  }
  return renderCounts;
}
