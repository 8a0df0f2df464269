import { MAX_INLINE_UPLOAD_BYTES } from "@roomrose/frontend/lib/sync/pushSpace";
import type { SeededRandom } from "./seededRandom";
import { PRIVATE_DATA_PATTERN } from "./spaceFixtures";

const FAULT_WEIGHTS = {
  none: 82,
  lostRequest: 2,
  lostResponse: 3,
  lateRequest: 2,
  repeatedRequest: 4,
  slowRequest: 3,
  slowResponse: 4,
};

/** Only a write that another device overtakes gets a 409, so writes are slow more often. */
const SPACE_WRITE_FAULT_WEIGHTS = { ...FAULT_WEIGHTS, none: 65, slowRequest: 20 };

function isQueuedUpload(init: RequestInit | undefined): boolean {
  const file = init?.body instanceof FormData ? init.body.get("file") : null;
  return file instanceof Blob && file.size > MAX_INLINE_UPLOAD_BYTES;
}

/** Loses, repeats and delays real HTTP requests, and inspects every outgoing byte. */
export class FaultyNetwork {
  hasFaults = true;
  writeCount = 0;
  readonly leaks: string[] = [];
  private readonly heldRequests: (() => Promise<Response>)[] = [];

  /** `runConcurrentAction` stands for whatever happens while a slow message is in transit. */
  constructor(
    private readonly random: SeededRandom,
    private readonly countEvent: (name: string) => void,
    private readonly runConcurrentAction: (isQueuedUpload: boolean) => Promise<void>,
  ) {}

  readonly fetch: typeof fetch = async (input, init) => {
    const deliverRequest = await this.captureRequest(new Request(String(input), init));
    const weights = String(input).includes("/spaces/") ? SPACE_WRITE_FAULT_WEIGHTS : FAULT_WEIGHTS;
    const fault = this.hasFaults ? this.random.drawWeighted(weights) : "none";
    this.countEvent(fault === "none" ? "cleanRequest" : fault);

    if (fault === "lateRequest" || fault === "repeatedRequest") {
      this.heldRequests.push(deliverRequest);
    }
    if (fault === "lateRequest" || fault === "lostRequest") throw new Error(fault);
    if (fault === "slowRequest") await this.runConcurrentAction(isQueuedUpload(init));
    const response = await deliverRequest();
    if (response.status === 409) this.countEvent("conflictResponse");
    if (fault === "slowResponse") await this.runConcurrentAction(isQueuedUpload(init));
    if (fault === "lostResponse") throw new Error(fault);
    return response;
  };

  /** Delivers up to `count` held requests, in random order. Nobody receives the responses. */
  async deliverHeldRequests(count: number): Promise<void> {
    for (let index = 0; index < count && this.heldRequests.length > 0; index++) {
      const position = this.random.drawInteger(this.heldRequests.length);
      await this.heldRequests.splice(position, 1)[0]();
    }
  }

  private async captureRequest(request: Request): Promise<() => Promise<Response>> {
    const { url, method, headers } = request;
    const body = request.body && Buffer.from(await request.arrayBuffer());
    const leak = PRIVATE_DATA_PATTERN.exec(`${url} ${body}`);
    if (leak) this.leaks.push(`${method} ${url} holds "${leak[0]}"`);
    if (method !== "GET") this.writeCount += 1;
    return async () => {
      const response = await fetch(url, { method, headers, body });
      // Reading the body here keeps a later action from racing with the server's stream.
      const content = await response.arrayBuffer();
      return new Response(response.status === 204 ? null : content, response);
    };
  }
}
