import type {WidgetSnapshot} from '../domain/widgetSnapshot';

/** A null snapshot is the signed-out state. */
export interface HomeWidget {
  /** Android runs `loadSnapshot` when the launcher requests a redraw. Called once per process. */
  registerTask(loadSnapshot: () => Promise<WidgetSnapshot | null>): void;
  publishSnapshot(snapshot: WidgetSnapshot | null): Promise<void>;
}
