export function useEditReplay(): void {}
