export function useWidgetSync(): void {}
