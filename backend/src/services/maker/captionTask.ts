export interface CaptionTask {
  basePath: string;
  /** A transparent PNG, which is stretched over the whole picture. */
  overlayPath: string;
  outputPath: string;
  timeoutMs: number;
}
