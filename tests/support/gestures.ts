/** Stands in for gesture-handler's binding to the UI thread, which jest lacks. */
export function installUIRuntimeBindings() {}
