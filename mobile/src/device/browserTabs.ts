// A phone runs one copy of the app, and closes it without asking.

export function tellOtherTabs(): void {}

export const onWordFromOtherTabs = (_listener: () => void): (() => void) | undefined => undefined;

export const askBeforeTabCloses = (): (() => void) | undefined => undefined;
