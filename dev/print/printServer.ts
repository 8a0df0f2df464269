import { createServer, type IncomingMessage, type Server } from "node:http";
import { text } from "node:stream/consumers";
import { chromium, type Browser } from "playwright-core";
import { getChromiumLaunchOptions } from "../chromium";

const LOCAL_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

function launchBrowser(): Promise<Browser> {
  // Playwright's handlers for these signals close the browser but keep this process running.
  return chromium.launch({
    ...getChromiumLaunchOptions(),
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
}

async function printRequestBody(browser: Browser, request: IncomingMessage): Promise<Buffer> {
  // A report is self-contained, so the page gets neither scripts nor a network.
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(await text(request));
    return await page.pdf({ preferCSSPageSize: true, tagged: true });
  } finally {
    await page.close();
  }
}

/** Answers a POST of HTML with a PDF, in place of expo-print, which returns no file in a browser. */
export function createPrintServer(): Server {
  let browser: Promise<Browser> | undefined;

  const server = createServer(async (request, response) => {
    const { origin = "" } = request.headers;
    if (request.method !== "POST" || !LOCAL_ORIGIN_PATTERN.test(origin)) {
      response.writeHead(403).end();
      return;
    }
    response.setHeader("Access-Control-Allow-Origin", origin);
    try {
      browser ??= launchBrowser();
      const pdf = await printRequestBody(await browser, request);
      response.writeHead(200, { "Content-Type": "application/pdf" }).end(pdf);
    } catch (error) {
      console.error(`Printing failed: ${String(error)}`);
      response.writeHead(500).end();
    }
  });
  return server.on("close", () => void browser?.then((instance) => instance.close()));
}
