import type { Platform } from '../../src/platform/Platform';

export const FAULT_TYPES = [
  'lostRequest',
  'lostReply',
  'serverError',
  'killAfterRequest',
  'killBeforeWrite',
] as const;

export interface Fault {
  type: (typeof FAULT_TYPES)[number];
  /** The requests, or for `killBeforeWrite` the SQL statements, that succeed before the fault. */
  skipCount: number;
}

const SERVER_ERROR_BODY = JSON.stringify({ code: 'database_unavailable', detail: 'Injected' });

/** Applies one fault at a time to a phone's requests and database writes. */
export class FaultInjector {
  nextFault: Fault | null = null;

  constructor(private killApp: () => void) {}

  /** Also cancels the kill that would follow a request in flight. */
  stopFaults(): void {
    this.nextFault = null;
    this.killApp = () => undefined;
  }

  wrapPlatform(platform: Platform): Platform {
    const { fileTransfer, network, sqlConnection } = platform;
    const status = 503;
    return {
      ...platform,
      network: {
        ...network,
        httpAdapter: (config) =>
          this.sendRequest(() => network.httpAdapter(config), {
            status,
            statusText: '',
            headers: {},
            config,
            data: SERVER_ERROR_BODY,
          }),
      },
      fileTransfer: {
        ...fileTransfer,
        uploadFile: (request) =>
          this.sendRequest(() => fileTransfer.uploadFile(request), {
            status,
            body: SERVER_ERROR_BODY,
          }),
        downloadFile: (request) =>
          this.sendRequest(() => fileTransfer.downloadFile(request), { status }),
      },
      sqlConnection: {
        execute: (statement, parameters) => {
          const isWrite = !/^select/i.test(statement);
          if (isWrite && this.nextFault?.type === 'killBeforeWrite' && this.takeDueFault()) {
            this.killApp();
          }
          return sqlConnection.execute(statement, parameters);
        },
      },
    };
  }

  private takeDueFault(): Fault['type'] | null {
    if (this.nextFault === null) {
      return null;
    }
    const { type, skipCount } = this.nextFault;
    this.nextFault = skipCount === 0 ? null : { type, skipCount: skipCount - 1 };
    return skipCount === 0 ? type : null;
  }

  private async sendRequest<Reply>(
    send: () => Promise<Reply>,
    errorReply: NoInfer<Reply>,
  ): Promise<Reply> {
    const faultType = this.nextFault?.type === 'killBeforeWrite' ? null : this.takeDueFault();
    if (faultType === 'serverError') {
      return errorReply;
    }
    if (faultType === 'lostRequest') {
      throw new Error('Injected loss of the request');
    }
    const reply = await send();
    if (faultType === 'killAfterRequest') {
      this.killApp();
    }
    if (faultType !== null) {
      throw new Error('Injected loss of the reply');
    }
    return reply;
  }
}
