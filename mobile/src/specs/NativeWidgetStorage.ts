import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** The file that the home-screen widget reads. Calls run in the order they are made. */
export interface Spec extends TurboModule {
  /** Replaces the file atomically and redraws the widgets, unless it already holds this text. */
  writeTimeline(json: string): Promise<void>;
  /** Removes the file, so that the widgets read "Plan your next trip." */
  clearTimeline(): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('WidgetStorage');
