/** Snapshots of the stage, made one after another during a show. */
export interface Take {
  id: string;
  /** The title that the play had then. */
  title: string;
  createdAt: string;
  /** In the order they were made. There is always at least one. */
  framePaths: string[];
}
