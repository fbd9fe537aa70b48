/** Returns a handler that logs the failure of an operation for which no caller waits. */
export const reportError = (operation) => (error) => console.warn(`Failed to ${operation}:`, error);
