import type { Platform } from '../../src/platform/Platform';

/**
 * Lets the user act between the start of an upload and its first byte. The phone's API requests wait
 * for the end of that upload, which is the worst order for a move.
 */
export class UploadInterceptor {
  /** Runs once, at the start of the next upload. */
  nextAction: (() => Promise<unknown>) | null = null;

  wrapPlatform(platform: Platform): Platform {
    const { fileTransfer, network } = platform;
    let uploadEnd: Promise<unknown> = Promise.resolve();
    // An action of a killed process would never end.
    this.nextAction = null;
    return {
      ...platform,
      network: {
        ...network,
        httpAdapter: (config) => uploadEnd.then(() => network.httpAdapter(config)),
      },
      fileTransfer: {
        ...fileTransfer,
        uploadFile: (request) => {
          const action = this.nextAction;
          if (action === null) {
            return fileTransfer.uploadFile(request);
          }
          this.nextAction = null;
          const upload = action().then(() => fileTransfer.uploadFile(request));
          uploadEnd = Promise.allSettled([upload]);
          return upload;
        },
      },
    };
  }
}
