export interface DocumentViewer {
  /** Resolves to `unsupported` when no installed app opens PDF files. */
  viewPdf: (path: string) => Promise<'opened' | 'unsupported'>;
}
