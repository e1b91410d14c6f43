const executorsByTaskName = new Map();

export function defineTask(taskName, executor) {
  executorsByTaskName.set(taskName, executor);
}

/** Runs a defined task as the system does. Not part of the library. */
export function executeMockTask(taskName, data) {
  return executorsByTaskName.get(taskName)({
    data,
    error: null,
    executionInfo: { taskName },
  });
}
