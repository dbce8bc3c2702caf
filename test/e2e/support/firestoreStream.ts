import type { Board } from '@phusa/core';
import type { Page } from '@playwright/test';

/** Intercepts what Firestore streams to this page only. Call it before the page loads. */
export async function interceptFirestoreStream(page: Page) {
  await page.addInitScript(() => {
    const originalFetch = window.fetch;
    window.firestoreStream = { isSilent: false, text: '' };
    window.fetch = async (...parameters) => {
      const response = await originalFetch(...parameters);
      if (!response.url.includes('Firestore/Listen') || !response.body) {
        return response;
      }
      const decoder = new TextDecoder();
      const interceptor = new TransformStream({
        async transform(chunk, controller) {
          if (window.firestoreStream.isSilent) {
            await new Promise(() => {});
          }
          window.firestoreStream.text += decoder.decode(chunk, { stream: true });
          controller.enqueue(chunk);
        },
      });
      return new Response(response.body.pipeThrough(interceptor), response);
    };
  });

  return {
    /** A connection that goes silent stays open and never delivers again, so the app must replace it. */
    setSilent: (isSilent: boolean) =>
      page.evaluate(value => {
        window.firestoreStream.isSilent = value;
      }, isSilent),

    /** Waits for `board`, then counts the documents delivered up to it. Each is a billed read. */
    async countReadsThrough(board: Board) {
      const marker = `"${board.ts}"`;
      await page.waitForFunction(text => window.firestoreStream.text.includes(text), marker);
      const [deliveredText] = (await page.evaluate(() => window.firestoreStream.text)).split(
        marker,
      );
      return deliveredText.split('"documentChange"').length - 1;
    },
  };
}
